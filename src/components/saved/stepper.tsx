import { XStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/use-text';
import { IconButton } from '../ui/button';

type Props = { unit: 'day' | 'month'; atFirst: boolean; onStep(steps: number): void; children: ReactNode };

export function Stepper({ unit, atFirst, onStep, children }: Props) {
  const { t } = useText();
  return (
    <XStack alignItems="center" justifyContent="space-between" gap={4}>
      <IconButton
        kind="tinted"
        icon={ChevronLeft}
        label={t(`trip.${unit}Before`)}
        disabled={atFirst}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton kind="tinted" icon={ChevronRight} label={t(`trip.${unit}After`)} onPress={() => onStep(1)} />
    </XStack>
  );
}
