import { XStack } from '@tamagui/stacks';
import { useCramped } from '@/hooks/use-cramped';
import { useLook } from '@/hooks/use-look';
import { RADIUS, SHADOW } from '@/tamagui.config';
import { TAB_ROLE } from './access-props';
import { Tap } from './tap';
import { Text } from './text';

type Props<T> = {
  label: string;
  /** Tabs switch what is shown below; radios choose a value. */
  role: 'tab' | 'radio';
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: NoInfer<T>): void;
};

export function Segmented<T extends string | number>({ label, role, options, value, onChange }: Props<T>) {
  const { palette } = useLook();
  const cramped = useCramped();
  return (
    <XStack
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      flexWrap="wrap"
      padding={2}
      borderRadius="$sheet"
      borderWidth={1}
      borderColor="$edge"
      backgroundColor="$sunken"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role={role === 'tab' ? TAB_ROLE : role}
            label={option.label}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={{
              flexGrow: 1,
              minWidth: cramped && options.length === 4 ? '40%' : 44,
              alignItems: 'center',
              justifyContent: 'center',
              paddingHorizontal: 8,
              borderRadius: RADIUS.sheet,
              borderWidth: 2,
              borderColor: chosen ? palette.edge : 'transparent',
              ...(chosen && { backgroundColor: palette.card, boxShadow: SHADOW.card }),
            }}
          >
            <Text variant="small" strong={chosen} tone={chosen ? 'accent' : 'muted'}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </XStack>
  );
}
