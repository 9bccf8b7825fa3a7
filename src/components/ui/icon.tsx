import type { LucideIcon } from 'lucide-react-native';
import { useLook } from '@/hooks/use-look';
import type { ColorName } from '@/lib/palette';

export type IconShape = LucideIcon;

type Props = { shape: IconShape; size?: number; tone?: ColorName; filled?: boolean };

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ shape: Shape, size = 20, tone = 'ink', filled }: Props) {
  const { palette, textScale } = useLook();
  return (
    <Shape
      aria-hidden
      size={Math.round((size * (1 + textScale)) / 2)}
      color={palette[tone]}
      fill={filled ? palette[tone] : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}
