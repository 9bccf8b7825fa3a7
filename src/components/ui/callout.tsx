import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import type { Mood } from './badge';
import { Icon, type IconShape } from './icon';
import { Text } from './text';

type Props = { icon: IconShape; mood: Mood; title: string; children?: ReactNode };

export function Callout({ icon, mood, title, children }: Props) {
  return (
    <XStack
      gap={12}
      padding={14}
      borderRadius="$panel"
      borderWidth={1}
      borderColor="$edge"
      backgroundColor={`$${mood}Tint`}
    >
      <Icon shape={icon} size={22} tone={mood} />
      <YStack flex={1} gap={3}>
        <Text strong tone={mood}>
          {title}
        </Text>
        {children}
      </YStack>
    </XStack>
  );
}
