import { XStack } from '@tamagui/stacks';
import { Icon, type IconShape } from './icon';
import { Text } from './text';

export type Mood = 'accent' | 'good' | 'warn' | 'bad' | 'muted';

/** A status: always an icon, a word and a colour together. */
export function Badge({ icon, label, mood = 'accent' }: { icon: IconShape; label: string; mood?: Mood }) {
  return (
    <XStack
      alignSelf="flex-start"
      alignItems="center"
      gap={5}
      maxWidth="100%"
      paddingHorizontal={8}
      paddingVertical={3}
      borderRadius="$picture"
      borderWidth={1}
      borderColor="$edge"
      backgroundColor={`$${mood}Tint`}
    >
      <Icon shape={icon} size={14} tone={mood} />
      <Text variant="caption" strong tone={mood}>
        {label}
      </Text>
    </XStack>
  );
}
