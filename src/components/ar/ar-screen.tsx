import { usePageTitle } from '@/hooks/use-page-title';
import { useText } from '@/hooks/use-text';
import { useArView } from '@/store/use-ar-view';
import { usePosition } from '@/store/use-position';
import { ArPage, OpenMapButton } from './ar-page';
import { CameraGate } from './camera-gate';
import { LocationRequired } from './location-required';
import { NearbyList } from './nearby-list';

export function ArScreen() {
  const { t } = useText();
  const position = usePosition((state) => state.here);
  const view = useArView((state) => state.view);
  usePageTitle(t('tabs.ar'));

  if (position && view === 'camera') return <CameraGate position={position} />;
  return (
    <ArPage>
      {position ? (
        <NearbyList position={position} />
      ) : (
        <LocationRequired offIslandText={{ title: t('ar.offIsland.title'), message: t('ar.offIsland.hint') }}>
          <OpenMapButton />
        </LocationRequired>
      )}
    </ArPage>
  );
}
