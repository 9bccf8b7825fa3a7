import { XStack, YStack } from '@tamagui/stacks';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useCramped } from '@/hooks/use-cramped';
import { useText } from '@/hooks/use-text';
import { playTime } from '@/lib/playback';
import type { VideoPlayback } from '@/store/video-playback';
import { TARGET } from '@/tamagui.config';
import { IconButton } from '../ui/button';
import { SeekBar } from '../ui/seek-bar';
import { Text } from '../ui/text';

const MAX_SEEK_STEP_S = 5;

type Props = { playback: VideoPlayback };
type ButtonProps = Props & { kind: 'primary' | 'floating' };

export function PlayPauseButton({ playback: { isPlaying, error, play, pause }, kind }: ButtonProps) {
  const { t } = useText();
  return (
    <IconButton
      filled
      size={TARGET}
      kind={kind}
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'video.pause' : 'video.play')}
      disabled={error !== undefined}
      onPress={isPlaying ? pause : play}
    />
  );
}

export function PlaybackControls({ playback }: Props) {
  const { t } = useText();
  const isNarrow = useCramped();
  const { positionS, durationS, isLoaded, seek } = playback;
  const [previewPositionS, setPreviewPositionS] = useState<number>();
  const elapsed = playTime(previewPositionS ?? positionS);
  const total = playTime(durationS);
  return (
    <XStack alignItems="center" gap={12}>
      <PlayPauseButton kind="primary" playback={playback} />
      <YStack flex={1}>
        <SeekBar
          label={t('video.position')}
          value={positionS}
          max={durationS}
          step={Math.min(MAX_SEEK_STEP_S, durationS / 4)}
          spokenValue={(seconds) => t('video.progress', { elapsed: playTime(seconds), total })}
          disabled={!isLoaded}
          onPreview={setPreviewPositionS}
          onChange={seek}
        />
      </YStack>
      <Text aria-hidden variant="caption" tone="muted" fontVariant={['tabular-nums']}>
        {isNarrow ? elapsed : `${elapsed} / ${total}`}
      </Text>
    </XStack>
  );
}
