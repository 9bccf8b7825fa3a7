import Accessibility from 'lucide-react-native/icons/accessibility';
import type { ComponentProps } from 'react';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import type { Badge } from '../ui/badge';
import { VALUE_LOOKS } from '../ui/symbols';

/** "Barrier-free" never means flat, so the badge names the worst of what is on the way. */
export function useAccessBadge({ barrierFree, cautions = [] }: Site, most = Infinity): ComponentProps<typeof Badge> {
  const { t } = useText();
  if (!barrierFree) return { ...VALUE_LOOKS.unknown, label: t('badge.notBarrierFree') };
  const words = [t('badge.barrierFree'), ...cautions.slice(0, most).map((caution) => t(`badge.caution.${caution}`))];
  return { icon: Accessibility, mood: cautions.length > 0 ? 'warn' : 'accent', label: words.join(', ') };
}
