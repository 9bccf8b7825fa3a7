import { XStack, YStack } from '@tamagui/stacks';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator } from 'react-native';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import { listTrackPaths, type NarrationTrack } from '@/lib/narration-track';
import { useGuide } from '@/store/use-catalogue';
import { useMediaCache } from '@/store/use-media-cache';
import { usePlayback } from '@/store/use-narration';
import { Icon } from '../ui/icon';
import { Heading, Text } from '../ui/text';
import { useLoadingIndicator } from './use-loading-indicator';

/** The card's title, the track's offline status and its voice. */
export function PlayerHeader({ track }: { track: NarrationTrack }) {
  const { t } = useText();
  const { palette } = useLook();
  const isLoading = useLoadingIndicator(track);
  const credit = useGuide().media?.[track.audioPath]?.credit;
  const isCached = useMediaCache(({ paths }) => listTrackPaths(track).every((path) => paths.has(path)));
  const usesDeviceVoice = usePlayback(track, (playback) => playback.usesDeviceVoice);
  const recordedVoice = track.isSynthetic ? t('narration.synthetic') : credit;
  const voice = usesDeviceVoice ? t('narration.deviceVoice') : recordedVoice;
  const subtitle = [isCached && t('narration.saved'), voice].filter(Boolean).join(' · ');

  return (
    <YStack gap={2}>
      <XStack alignItems="center" justifyContent="space-between" gap={8}>
        <Heading>{t('narration.title')}</Heading>
        {isLoading && <ActivityIndicator color={palette.accent} aria-label={t('narration.loading')} />}
      </XStack>
      {subtitle !== '' && (
        <XStack alignItems="center" gap={5}>
          {isCached && <Icon shape={CircleCheck} size={15} tone="good" />}
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        </XStack>
      )}
    </YStack>
  );
}
