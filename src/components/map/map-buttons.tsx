import { YStack } from '@tamagui/stacks';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useCramped, useShortScreen } from '@/hooks/use-cramped';
import { useLocate } from '@/hooks/use-locate';
import { useText } from '@/hooks/use-text';
import { useMapFocus } from '@/store/use-map-focus';
import { usePosition } from '@/store/use-position';
import { IconButton } from '../ui/button';

export function MapButtons({ onZoom }: { onZoom(levels: number): void }) {
  const { t } = useText();
  const locate = useLocate();
  const here = usePosition((state) => state.here);
  const focus = useMapFocus((state) => state.focus);
  const short = useShortScreen();
  const cramped = useCramped();
  return (
    <YStack flexDirection={short || cramped ? 'row' : 'column'} alignSelf="flex-end" gap={8}>
      <IconButton kind="floating" size={44} icon={Plus} label={t('map.zoomIn')} onPress={() => onZoom(1)} />
      <IconButton kind="floating" size={44} icon={Minus} label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
      <IconButton
        kind="floating"
        size={44}
        icon={LocateFixed}
        tone={here ? 'user' : 'ink'}
        label={t('map.locate')}
        onPress={() => (here ? focus({ target: [here] }) : locate())}
      />
    </YStack>
  );
}
