import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/context';
import { createVideoPlaybackStore, type VideoPlayback } from '@/store/video-playback';
import { useForeground } from './use-foreground';

/** Loads the video at `path` while the caller is mounted, and pauses it in the background. Key the caller by `path`. */
export function useVideoPlayback(path: string, { autoplay = true } = {}): VideoPlayback {
  const services = useServices();
  const isForeground = useForeground();
  const [store] = useState(() => createVideoPlaybackStore(services, path, autoplay));
  const playback = useStore(store);
  const { loadVideo, unloadVideo, pause } = playback;

  useEffect(() => {
    loadVideo();
    return unloadVideo;
  }, [loadVideo, unloadVideo]);

  useEffect(() => {
    if (!isForeground) pause();
  }, [isForeground, pause]);

  return playback;
}
