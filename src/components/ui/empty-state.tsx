import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useLook } from '@/hooks/use-look';
import { Icon, type IconShape } from './icon';
import { Heading, Text } from './text';

type Props = { icon: IconShape; title: string; message?: string; children?: ReactNode };

/** An empty, offline or error state. Its children are the buttons that say what to do next. */
export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={10}
      paddingHorizontal={20}
      paddingVertical={40}
    >
      <YStack padding={24} marginBottom={8} borderRadius="$pill" backgroundColor="$accentTint">
        <Icon shape={icon} size={40} tone="accent" />
      </YStack>
      <Heading variant="title" textAlign="center" maxWidth="100%">
        {title}
      </Heading>
      {message ? (
        <Text tone="muted" textAlign="center" maxWidth={420}>
          {message}
        </Text>
      ) : null}
      <YStack marginTop={10} gap={8} alignItems="center" maxWidth="100%">
        {children}
      </YStack>
    </YStack>
  );
}

export function Loading({ label }: { label: string }) {
  const { palette } = useLook();
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap={14} padding={24}>
      <ActivityIndicator size="large" color={palette.accent} aria-label={label} />
      <Text tone="muted" textAlign="center">
        {label}
      </Text>
    </YStack>
  );
}
