import { XStack, YStack } from '@tamagui/stacks';
import Gauge from 'lucide-react-native/icons/gauge';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { useCramped } from '@/hooks/use-cramped';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import type { NarrationTrack } from '@/lib/narration-track';
import { SKIP_S, SPEEDS, switchedSpeed } from '@/lib/playback';
import { useNarration, usePlayback } from '@/store/use-narration';
import { Button, IconButton } from '../ui/button';
import { Segmented } from '../ui/segmented';
import { PlayButton } from './play-button';

/** Fits the widest speed label. Both side slots have this width, which keeps the play button centred. */
const SIDE_SLOT_WIDTH = 56;

function TransportButtons({ track }: { track: NarrationTrack }) {
  const { t } = useText();
  const skip = useNarration((state) => state.skip);
  const skipsBySentence = usePlayback(track, (playback) => playback.usesDeviceVoice);
  return (
    <XStack flexGrow={1} alignItems="center" justifyContent="space-evenly" maxWidth={260}>
      <IconButton
        icon={skipsBySentence ? SkipBack : RotateCcw}
        label={skipsBySentence ? t('narration.previous') : t('narration.back', { seconds: SKIP_S })}
        onPress={() => skip(track, -1)}
      />
      <PlayButton track={track} kind="primary" size={60} />
      <IconButton
        icon={skipsBySentence ? SkipForward : RotateCw}
        label={skipsBySentence ? t('narration.next') : t('narration.forward', { seconds: SKIP_S })}
        onPress={() => skip(track, 1)}
      />
    </XStack>
  );
}

export function Controls({ track }: { track: NarrationTrack }) {
  const { t } = useText();
  const isStacked = useCramped();
  const sideSlotWidth = SIDE_SLOT_WIDTH * useLook().textScale;
  const speed = useNarration((state) => state.speed);
  const setSpeed = useNarration((state) => state.setSpeed);
  const [isSpeedListOpen, setIsSpeedListOpen] = useState(false);

  return (
    <YStack gap={12}>
      {isStacked && (
        <XStack justifyContent="center">
          <TransportButtons track={track} />
        </XStack>
      )}
      <XStack alignItems="center" justifyContent="space-between">
        <Button
          kind="tinted"
          text={`${speed}×`}
          label={t('narration.switchSpeed', { speed, next: switchedSpeed(speed) })}
          onPress={() => setSpeed(switchedSpeed(speed))}
          style={{ minWidth: sideSlotWidth, paddingHorizontal: 4 }}
        />
        {!isStacked && <TransportButtons track={track} />}
        <XStack width={sideSlotWidth} minWidth="$target" flexShrink={1} justifyContent="flex-end">
          <IconButton
            kind={isSpeedListOpen ? 'tinted' : 'plain'}
            tone="accent"
            icon={Gauge}
            label={t('narration.moreSpeeds')}
            aria-expanded={isSpeedListOpen}
            onPress={() => setIsSpeedListOpen(!isSpeedListOpen)}
          />
        </XStack>
      </XStack>
      {isSpeedListOpen && (
        <Segmented
          role="radio"
          label={t('narration.speeds')}
          options={SPEEDS.map((value) => ({ value, label: `${value}×` }))}
          value={speed}
          onChange={setSpeed}
        />
      )}
    </YStack>
  );
}
