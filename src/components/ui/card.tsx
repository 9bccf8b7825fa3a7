import { styled } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Children, Fragment, type ReactNode } from 'react';
import { SHADOW } from '@/tamagui.config';
import { Heading } from './text';

export const Card = styled(YStack, {
  backgroundColor: '$card',
  borderRadius: '$panel',
  borderWidth: 1,
  borderColor: '$edge',
  padding: '$gutter',
  gap: 12,
  boxShadow: SHADOW.card,
});

export const Divider = styled(YStack, { height: 1, backgroundColor: '$line' });

/** Chips, badges or buttons that flow onto further lines. */
export const Wrap = styled(XStack, { flexWrap: 'wrap', alignItems: 'center', gap: 8 });

/** Keeps content to a readable width on a tablet or desktop. */
export const Column = styled(YStack, { width: '100%', maxWidth: '$readable', alignSelf: 'center' });

/** A card whose children are rows with a line between them. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card gap={0} paddingVertical={4}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <YStack gap={8}>
      <Heading variant="small" tone="muted" paddingHorizontal={4}>
        {title}
      </Heading>
      {children}
    </YStack>
  );
}
