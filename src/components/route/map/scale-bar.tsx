import { YStack } from '@tamagui/stacks';
import { useText } from '@/hooks/use-text';
import { formatDistance } from '@/lib/geo';
import { READ_TOGETHER } from '../../ui/access-props';
import { Text } from '../../ui/text';

const MAX_WIDTH = 80;

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `maxM`. */
function roundScaleLength(maxM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxM));
  return [5 * magnitude, 2 * magnitude].find((candidateM) => candidateM <= maxM) ?? magnitude;
}

export function ScaleBar({ metresPerPoint }: { metresPerPoint: number }) {
  const { t } = useText();
  const lengthM = roundScaleLength(metresPerPoint * MAX_WIDTH);
  const distance = formatDistance(lengthM);
  return (
    <YStack
      {...READ_TOGETHER}
      role="img"
      aria-label={t('route.map.scale', { distance })}
      position="absolute"
      top={6}
      left={12}
      pointerEvents="none"
    >
      <Text variant="caption">{distance}</Text>
      <YStack width={lengthM / metresPerPoint} height={5} borderWidth={1.5} borderTopWidth={0} borderColor="$ink" />
    </YStack>
  );
}
