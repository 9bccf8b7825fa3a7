import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useText } from '@/hooks/use-text';
import type { PageCommand } from '@/lib/panorama/messages';
import { BUTTON_DELTAS } from '@/lib/panorama/view';
import { IconButton } from '../ui/button';
import { Card, Wrap } from '../ui/card';
import type { IconShape } from '../ui/icon';

const BUTTON_GROUP = { flexDirection: 'row', justifyContent: 'space-around', gap: 0, padding: 2 } as const;

type Props = { disabled: boolean; onCommand(command: PageCommand): void };

/** Button equivalents of the drag and pinch gestures. */
export function ViewControls({ disabled, onCommand }: Props) {
  const { t } = useText();
  const renderStepButton = (name: keyof typeof BUTTON_DELTAS, icon: IconShape) => (
    <IconButton
      icon={icon}
      label={t(`video.view.${name}`)}
      disabled={disabled}
      onPress={() => onCommand({ type: 'step', delta: BUTTON_DELTAS[name] })}
    />
  );
  return (
    <Wrap>
      <Card {...BUTTON_GROUP} flexGrow={4}>
        {renderStepButton('left', ArrowLeft)}
        {renderStepButton('up', ArrowUp)}
        {renderStepButton('down', ArrowDown)}
        {renderStepButton('right', ArrowRight)}
      </Card>
      <Card {...BUTTON_GROUP} flexGrow={3}>
        {renderStepButton('zoomOut', ZoomOut)}
        {renderStepButton('zoomIn', ZoomIn)}
        <IconButton
          icon={Crosshair}
          label={t('video.view.recentre')}
          disabled={disabled}
          onPress={() => onCommand({ type: 'recentre' })}
        />
      </Card>
    </Wrap>
  );
}
