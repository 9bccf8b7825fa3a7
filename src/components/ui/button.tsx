import type { ViewStyle } from 'react-native';
import { useLook } from '@/hooks/use-look';
import type { ColorName } from '@/lib/palette';
import { RADIUS, SHADOW } from '@/tamagui.config';
import { Icon, type IconShape } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

type Kind = 'primary' | 'tinted' | 'floating' | 'plain';

const KINDS: Record<Kind, { fill?: ColorName; text: ColorName; icon: ColorName }> = {
  primary: { fill: 'accent', text: 'onAccent', icon: 'onAccent' },
  tinted: { fill: 'accentTint', text: 'accent', icon: 'accent' },
  floating: { fill: 'card', text: 'ink', icon: 'accent' },
  plain: { text: 'accent', icon: 'accent' },
};

function usePillStyle(kind: Kind): ViewStyle {
  const { palette, highContrast } = useLook();
  const { fill } = KINDS[kind];
  return {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    backgroundColor: fill && palette[fill],
    borderWidth: fill && highContrast ? 1.5 : 0,
    borderColor: palette.edge,
    boxShadow: kind === 'floating' ? SHADOW.floating : undefined,
  };
}

type ButtonProps = Omit<TapProps, 'children'> & { kind?: Kind; icon?: IconShape; tone?: ColorName };

/** Shows its label, or `text` where a screen reader needs to hear more than fits. */
export function Button({ kind = 'primary', icon, tone, text, style, ...props }: ButtonProps & { text?: string }) {
  const box = {
    gap: 8,
    paddingHorizontal: kind === 'primary' ? 22 : 14,
    paddingVertical: 8,
    maxWidth: '100%',
  } as const;
  return (
    <Tap style={[usePillStyle(kind), box, kind === 'primary' && { minHeight: 50 }, style]} {...props}>
      {icon && <Icon shape={icon} size={18} tone={tone ?? KINDS[kind].icon} />}
      <Text variant={kind === 'primary' ? 'body' : 'small'} strong tone={tone ?? KINDS[kind].text} textAlign="center">
        {text ?? props.label}
      </Text>
    </Tap>
  );
}

type IconButtonProps = ButtonProps & { icon: IconShape; size?: number; filled?: boolean };

export function IconButton({ kind = 'plain', icon, tone, size, filled, style, ...props }: IconButtonProps) {
  const side = size ?? (kind === 'floating' ? 48 : 44);
  const quiet = kind === 'plain' || kind === 'floating';
  return (
    <Tap style={[usePillStyle(kind), { width: side, height: side, borderRadius: side / 2 }, style]} {...props}>
      <Icon shape={icon} size={side * 0.46} tone={tone ?? (quiet ? 'ink' : KINDS[kind].icon)} filled={filled} />
    </Tap>
  );
}
