import { XStack, YStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon, type IconShape } from './icon';
import { Tap } from './tap';
import { Text } from './text';

type RowProps = { icon?: IconShape; title: string; end?: ReactNode; children?: ReactNode };

/** One line of a `RowCard`: an icon, a title with something at its end, and details below. */
export function Row({ icon, title, end, children }: RowProps) {
  return (
    <XStack gap={12} paddingVertical={12}>
      {icon && <Icon shape={icon} size={22} tone="accent" />}
      <YStack flex={1} gap={3}>
        <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap={8} rowGap={4}>
          <Text strong>{title}</Text>
          {end}
        </XStack>
        {children}
      </YStack>
    </XStack>
  );
}

type ControlRowProps = { icon?: IconShape; title: string; detail?: string };

function ControlRow({ icon, title, detail, children }: ControlRowProps & { children: ReactNode }) {
  return (
    <XStack alignItems="center" gap={12}>
      <YStack flex={1}>
        <Row icon={icon} title={title}>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </Row>
      </YStack>
      {children}
    </XStack>
  );
}

export function LinkRow({ onPress, ...row }: ControlRowProps & { onPress(): void }) {
  return (
    <Tap label={row.detail ? `${row.title}, ${row.detail}` : row.title} onPress={onPress}>
      <ControlRow {...row}>
        <Icon shape={ChevronRight} tone="muted" />
      </ControlRow>
    </Tap>
  );
}

export function SwitchRow({ on, onChange, ...row }: ControlRowProps & { on: boolean; onChange(on: boolean): void }) {
  return (
    <Tap role="switch" label={row.title} accessibilityHint={row.detail} aria-checked={on} onPress={() => onChange(!on)}>
      <ControlRow {...row}>
        <XStack
          width={50}
          padding={3}
          borderRadius="$pill"
          justifyContent={on ? 'flex-end' : 'flex-start'}
          backgroundColor={on ? '$accent' : '$outline'}
        >
          <YStack width={24} height={24} borderRadius="$pill" backgroundColor="$card" />
        </XStack>
      </ControlRow>
    </Tap>
  );
}
