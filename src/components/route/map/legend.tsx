import { XStack } from '@tamagui/stacks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Svg from 'react-native-svg';
import { useText } from '@/hooks/use-text';
import { READ_TOGETHER } from '../../ui/access-props';
import { Wrap } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { StrokePath } from './stroke-path';

const LEGEND_ITEMS = ['gentle', 'moderate', 'steep', 'sloped', 'unreported', 'obstacle'] as const;

export function Legend() {
  const { t } = useText();
  return (
    <Wrap {...READ_TOGETHER} columnGap={12} rowGap={4}>
      {LEGEND_ITEMS.map((item) => (
        <XStack key={item} alignItems="center" gap={5} maxWidth="100%">
          {item === 'obstacle' ? (
            <Icon shape={TriangleAlert} size={14} tone="bad" />
          ) : (
            <Svg aria-hidden width={28} height={12}>
              <StrokePath grade={item} d="M6 6H22" />
            </Svg>
          )}
          <Text variant="caption" tone="muted">
            {t(`route.legend.${item}`)}
          </Text>
        </XStack>
      ))}
    </Wrap>
  );
}
