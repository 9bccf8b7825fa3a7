import Compass from 'lucide-react-native/icons/compass';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useEffect } from 'react';
import { usePermission } from '@/hooks/use-permission';
import { useText } from '@/hooks/use-text';
import { formatDistance } from '@/lib/geo';
import { useServices } from '@/services/context';
import { useCompass } from '@/store/use-compass';
import { usePosition } from '@/store/use-position';
import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Text } from '../ui/text';

const MAX_POSITION_ERROR_M = 100;

function CalibrationHint() {
  const { t } = useText();
  const { announce } = useServices();
  const message = t('ar.compass.calibrate');
  useEffect(() => void announce(message), [announce, message]);
  return <Callout icon={InfinityIcon} mood="warn" title={message} />;
}

/** Warns of low compass or position accuracy. */
export function AccuracyWarnings() {
  const { t } = useText();
  const needsCalibration = useCompass(({ accuracy }) => accuracy === 'poor');
  const errorM = usePosition(({ here }) => here?.accuracyM ?? 0);
  return (
    <>
      {needsCalibration && <CalibrationHint />}
      {errorM > MAX_POSITION_ERROR_M && (
        <Callout icon={LocateOff} mood="warn" title={t('ar.positionError', { distance: formatDistance(errorM) })} />
      )}
    </>
  );
}

export function NoCompassNotice() {
  const { t } = useText();
  const { permission, requestPermission } = usePermission(useServices().orientation);
  return (
    <Callout icon={Compass} mood="muted" title={t('ar.compass.none')}>
      <Text variant="small">{t('ar.compass.noneHint')}</Text>
      {permission === 'undetermined' && <Button label={t('ar.compass.allow')} onPress={requestPermission} />}
    </Callout>
  );
}
