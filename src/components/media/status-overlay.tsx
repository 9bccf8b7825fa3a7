import { YStack } from '@tamagui/stacks';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import type { VideoPlayback } from '@/store/video-playback';
import { GUTTER } from '@/tamagui.config';
import { SitePicture } from '../site/site-picture';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const ERROR_ICONS = { unavailable: WifiOff, unsupported: VideoOff };
const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;
/** A fast load, a seek and each restart of a loop buffer briefly, which must not flash the spinner. */
const SPINNER_DELAY_MS = 600;

function DelayedSpinner() {
  const { t } = useText();
  const { palette } = useLook();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <YStack position="absolute" inset={0} pointerEvents="none" {...CENTERED}>
      <YStack padding={14} borderRadius="$pill" backgroundColor="$scrim">
        <ActivityIndicator accessible size="large" color={palette.ink} aria-label={t('video.loading')} />
      </YStack>
    </YStack>
  );
}

type Props = { site: Site; playback: VideoPlayback; onRetry(): void };

/** Covers the video with the poster while it loads or after an error, and with a spinner while it buffers. */
export function StatusOverlay({ site, playback: { isLoaded, isBuffering, error }, onRetry }: Props) {
  const { t } = useText();
  useAnnouncement(error ? t(`video.error.${error}`) : t('video.loading'));

  if (isLoaded) return isBuffering ? <DelayedSpinner /> : null;
  return (
    <YStack position="absolute" inset={0} backgroundColor="black">
      <SitePicture aria-hidden site={site} size="header" position="absolute" inset={0} opacity={0.55} />
      {error ? (
        <ScrollView contentContainerStyle={{ flexGrow: 1, padding: GUTTER, ...CENTERED }}>
          <Card alignItems="center" maxWidth="100%" paddingHorizontal={24}>
            <Icon shape={ERROR_ICONS[error]} size={28} tone="accent" />
            <Text strong textAlign="center">
              {t(`video.error.${error}`)}
            </Text>
            <Button label={t('common.retry')} onPress={onRetry} />
          </Card>
        </ScrollView>
      ) : (
        <DelayedSpinner />
      )}
    </YStack>
  );
}
