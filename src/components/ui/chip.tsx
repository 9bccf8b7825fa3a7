import Check from 'lucide-react-native/icons/check';
import { useLook } from '@/hooks/use-look';
import { RADIUS } from '@/tamagui.config';
import { Icon, type IconShape } from './icon';
import { Tap } from './tap';
import { Text } from './text';

type Props = { label: string; icon?: IconShape; checked: boolean; role?: 'checkbox' | 'radio'; onPress(): void };

export function Chip({ label, icon, checked, role = 'checkbox', onPress }: Props) {
  const { palette } = useLook();
  const shape = checked ? Check : icon;
  return (
    <Tap
      role={role}
      label={label}
      aria-checked={checked}
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        maxWidth: '100%',
        paddingHorizontal: 14,
        paddingVertical: 6,
        borderRadius: RADIUS.sheet,
        borderWidth: 1,
        borderColor: checked ? palette.accent : palette.line,
        backgroundColor: checked ? palette.accent : palette.card,
      }}
    >
      {shape && <Icon shape={shape} size={17} tone={checked ? 'onAccent' : 'accent'} />}
      <Text variant="small" strong tone={checked ? 'onAccent' : 'ink'}>
        {label}
      </Text>
    </Tap>
  );
}
