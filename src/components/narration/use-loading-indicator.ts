import { useEffect, useState } from 'react';
import type { NarrationTrack } from '@/lib/narration-track';
import { usePlayback } from '@/store/use-narration';

/** An indicator for a shorter wait would only flicker. */
const INDICATOR_DELAY_MS = 400;

/** True once `track` has been buffering for `INDICATOR_DELAY_MS`. */
export function useLoadingIndicator(track: NarrationTrack): boolean {
  const isWaiting = usePlayback(track, ({ status }) => status === 'waiting');
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!isWaiting) return;
    const timeout = setTimeout(() => setIsVisible(true), INDICATOR_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      setIsVisible(false);
    };
  }, [isWaiting]);

  return isVisible;
}
