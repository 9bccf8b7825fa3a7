import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useText } from '@/hooks/use-text';
import type { NarrationTrack } from '@/lib/narration-track';
import { minutesAndSeconds, playTime, SKIP_S } from '@/lib/playback';
import { useNarration, usePlayback } from '@/store/use-narration';
import { SeekBar } from '../ui/seek-bar';
import { Text } from '../ui/text';

export function Timeline({ track }: { track: NarrationTrack }) {
  const { t } = useText();
  const seek = useNarration((state) => state.seek);
  const positionS = usePlayback(track, (playback) => playback.positionS);
  const durationS = usePlayback(track, (playback) => playback.durationS);
  const [draggedS, setDraggedS] = useState<number>();

  function formatSpokenTime(totalS: number) {
    const { minutes, seconds } = minutesAndSeconds(totalS);
    const rest = t('narration.seconds', { count: seconds });
    return minutes > 0 ? `${t('narration.minutes', { count: minutes })} ${rest}` : rest;
  }

  return (
    <YStack>
      <SeekBar
        label={t('narration.position')}
        value={positionS}
        max={durationS}
        step={SKIP_S}
        spokenValue={(seconds) =>
          t('narration.progress', { elapsed: formatSpokenTime(seconds), total: formatSpokenTime(durationS) })
        }
        onPreview={setDraggedS}
        onChange={(seconds) => seek(track, seconds)}
      />
      {/* Screen readers get both times from the seek bar, which does not announce every update. */}
      <XStack aria-hidden justifyContent="space-between" marginTop={-8} pointerEvents="none">
        <Text variant="caption" tone="muted">
          {playTime(draggedS ?? positionS)}
        </Text>
        <Text variant="caption" tone="muted">
          {durationS > 0 ? playTime(durationS) : '–:––'}
        </Text>
      </XStack>
    </YStack>
  );
}
