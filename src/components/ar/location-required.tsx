import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/use-text';
import { useServices } from '@/services/context';
import { usePosition } from '@/store/use-position';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { RetryButton, UnblockButton } from './recovery-buttons';

type Props = { offIslandText: { title: string; message: string }; children?: ReactNode };

/** Explains why there is no position on the island, with a recovery action. `children` are secondary buttons. */
export function LocationRequired({ offIslandText, children }: Props) {
  const { t } = useText();
  const { openSettings } = useServices().links;
  const { permission, whereabouts: status, ask: requestPosition } = usePosition((state) => state);

  function getExplanation() {
    if (permission === 'blocked') {
      const message = t(openSettings ? 'location.blocked' : 'location.blockedInBrowser');
      return {
        icon: MapPinOff,
        title: t('ar.locationOff'),
        message,
        action: <UnblockButton onRetry={requestPosition} />,
      };
    }
    if (permission === 'denied' || permission === 'undetermined') {
      const action = <Button icon={LocateFixed} label={t('location.allow')} onPress={requestPosition} />;
      const message = t('location.reason');
      if (permission === 'denied') return { icon: MapPinOff, title: t('ar.locationOff'), message, action };
      return { icon: MapPin, title: t('ar.requestLocation'), message, action };
    }
    if (status === 'away') {
      const action = <Button icon={LocateFixed} label={t('ar.checkAgain')} onPress={requestPosition} />;
      return { icon: Plane, ...offIslandText, action };
    }
    const action = <RetryButton onPress={requestPosition} />;
    if (status === 'unavailable') {
      return { icon: LocateOff, title: t('ar.noPosition'), message: t('location.unavailable'), action };
    }
    return { icon: LocateFixed, title: t('ar.locating.title'), message: t('ar.locating.hint'), action };
  }

  const { action, ...explanation } = getExplanation();
  return (
    <EmptyState {...explanation}>
      {action}
      {children}
    </EmptyState>
  );
}
