import { YStack } from '@tamagui/stacks';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import List from 'lucide-react-native/icons/list';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState } from 'react';
import { useInView } from '@/hooks/use-in-view';
import { usePermission } from '@/hooks/use-permission';
import { useText } from '@/hooks/use-text';
import type { LatLng } from '@/lib/geo';
import { useServices } from '@/services/context';
import { useArView } from '@/store/use-ar-view';
import { Button } from '../ui/button';
import { Wrap } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { ArPage, OpenMapButton } from './ar-page';
import { RetryButton, UnblockButton } from './recovery-buttons';
import { Viewfinder } from './viewfinder';

/** Mounts the camera only while it is present, permitted and in view. Otherwise explains what is missing. */
export function CameraGate({ position }: { position: LatLng }) {
  const { t } = useText();
  const { camera, orientation, links } = useServices();
  const inView = useInView();
  const updateArView = useArView((state) => state.update);
  const { permission, requestPermission } = usePermission(camera);
  const [hasCamera, setHasCamera] = useState<boolean>();

  useEffect(() => {
    if (inView) void camera.isPresent().then(setHasCamera);
  }, [inView, camera]);

  async function requestAccess() {
    // Safari grants orientation events only during a user gesture, so one press requests both permissions.
    await orientation.requestPermission();
    await requestPermission();
    setHasCamera(await camera.isPresent());
  }

  function getExplanation() {
    if (!hasCamera) {
      const action = <RetryButton onPress={requestAccess} />;
      return { icon: VideoOff, title: t('ar.camera.missing'), message: t('ar.camera.missingHint'), action };
    }
    if (permission === 'blocked') {
      const message = t(links.openSettings ? 'ar.camera.offHint' : 'ar.camera.offInBrowser');
      return { icon: CameraOff, title: t('ar.camera.off'), message, action: <UnblockButton onRetry={requestAccess} /> };
    }
    const action = <Button icon={Camera} label={t('ar.camera.allow')} onPress={requestAccess} />;
    const message = t('ar.camera.requestHint');
    if (permission === 'denied') return { icon: CameraOff, title: t('ar.camera.off'), message, action };
    return { icon: Camera, title: t('ar.camera.request'), message, action };
  }

  const isChecking = hasCamera === undefined || permission === null;
  const isReady = hasCamera && permission === 'granted';
  if (isReady && inView) return <Viewfinder position={position} onCameraError={() => setHasCamera(false)} />;
  if (isReady) return <YStack flex={1} backgroundColor="$inverse" />;
  if (isChecking) return null;

  const { action, ...explanation } = getExplanation();
  return (
    <ArPage>
      <EmptyState {...explanation}>
        {action}
        <Wrap justifyContent="center">
          <Button kind="tinted" icon={List} label={t('ar.useList')} onPress={() => updateArView({ view: 'list' })} />
          <OpenMapButton />
        </Wrap>
      </EmptyState>
    </ArPage>
  );
}
