import { XStack, YStack } from '@tamagui/stacks';
import Compass from 'lucide-react-native/icons/compass';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useGyroscope } from '@/hooks/use-gyroscope';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import { useVideoPlayback } from '@/hooks/use-video-playback';
import { getCompassPoint } from '@/lib/nearby';
import { KEYBOARD_SCROLLS } from '../ui/access-props';
import { Badge } from '../ui/badge';
import { RowCard, Section } from '../ui/card';
import { SwitchRow } from '../ui/row';
import { Text } from '../ui/text';
import { PanoramaDescription } from './panorama-description';
import { PanoramaFrame } from './panorama-frame';
import { PlayerModal, type PlayerProps } from './player-modal';
import { usePanoramaPage } from './use-panorama-page';
import { ViewControls } from './view-controls';

/** Only illustrated videos are known to be centred on north, so imported ones show no direction. */
function DirectionBadge({ bearing }: { bearing: number }) {
  const { t } = useText();
  const directionLabel = t(`video.facing.${getCompassPoint(bearing)}`);
  useAnnouncement(directionLabel);
  return (
    <XStack position="absolute" right={20} bottom={20} pointerEvents="none">
      <Badge icon={Compass} label={directionLabel} />
    </XStack>
  );
}

export function PanoramaPlayer({ site, path, attribution, onClose }: PlayerProps) {
  const { t, local } = useText();
  const { reduceMotion } = useLook();
  const playback = useVideoPlayback(path, { autoplay: !reduceMotion });
  const { requestId, request, error, isLoaded, loadVideo } = playback;
  const { html, frameRef, bearing, sendCommand, handleMessage } = usePanoramaPage(requestId, request);
  const gyroscope = useGyroscope((delta) => sendCommand({ type: 'move', delta }));
  const gyroscopeHint = t(`video.gyroscope.${gyroscope.error ?? 'hint'}`);
  useAnnouncement(gyroscopeHint);
  const viewportLabel = t('video.viewport', { name: local(site, 'name') });
  const description = site.video360 && local(site.video360, 'description');

  const panel = (
    <>
      <RowCard>
        <SwitchRow
          icon={Smartphone}
          title={t('video.gyroscope.title')}
          detail={gyroscopeHint}
          on={gyroscope.isEnabled}
          onChange={gyroscope.setEnabled}
        />
      </RowCard>
      <Text variant="small" tone="muted" paddingHorizontal={4}>
        {t('video.dragHint')}
      </Text>
      {description ? (
        <YStack role="region" aria-label={t('video.description')} {...KEYBOARD_SCROLLS}>
          <Section title={t('video.description')}>
            <YStack paddingHorizontal={4}>
              <PanoramaDescription text={description} />
            </YStack>
          </Section>
        </YStack>
      ) : null}
    </>
  );

  return (
    <PlayerModal
      site={site}
      title={t('video.panorama')}
      attribution={attribution}
      playback={playback}
      aspectRatio={0.9}
      fillsAvailableSpace
      extraControls={<ViewControls disabled={!isLoaded} onCommand={sendCommand} />}
      panel={panel}
      onRetry={loadVideo}
      onClose={onClose}
    >
      {html && !error ? (
        <View accessible role="img" aria-label={viewportLabel} style={{ flex: 1 }}>
          <View aria-hidden style={{ flex: 1 }}>
            <PanoramaFrame
              key={requestId}
              ref={frameRef}
              html={html}
              title={viewportLabel}
              onMessage={handleMessage}
              onError={() => request?.onError()}
            />
          </View>
        </View>
      ) : null}
      {isLoaded && site.video360?.illustrated && <DirectionBadge bearing={bearing} />}
    </PlayerModal>
  );
}
