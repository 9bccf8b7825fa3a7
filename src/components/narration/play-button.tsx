import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps } from 'react';
import { useText } from '@/hooks/use-text';
import type { NarrationTrack } from '@/lib/narration-track';
import { useNarration, usePlayback } from '@/store/use-narration';
import { IconButton } from '../ui/button';

type Props = { track: NarrationTrack } & Pick<ComponentProps<typeof IconButton>, 'kind' | 'size' | 'tone'>;

export function PlayButton({ track, ...buttonProps }: Props) {
  const { t } = useText();
  const play = useNarration((state) => state.play);
  const pause = useNarration((state) => state.pause);
  const canPause = usePlayback(track, ({ status }) => status === 'playing' || status === 'waiting');
  return (
    <IconButton
      filled
      icon={canPause ? Pause : Play}
      label={t(canPause ? 'narration.pause' : 'narration.play')}
      onPress={canPause ? pause : () => play(track)}
      {...buttonProps}
    />
  );
}
