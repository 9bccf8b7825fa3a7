import { useVideoPlayer, VideoView, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import type { LoadRequest, MediaControls } from '@/store/video-playback';

const TIME_UPDATE_INTERVAL_S = 0.2;

/** Forwards the events of `player` to `request`. Returns the cleanup function. */
function connectPlayer(player: VideoPlayer, request: LoadRequest) {
  const controls: MediaControls = {
    play: () => player.play(),
    pause: () => player.pause(),
    seek(positionS) {
      player.currentTime = positionS;
    },
  };

  function handleStatus(status: VideoPlayerStatus) {
    if (status === 'error') return request.onError();
    if (status === 'readyToPlay') request.onLoad(controls, player.duration);
    request.onStatus({ isBuffering: status === 'loading' });
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => handleStatus(status)),
    player.addListener('playingChange', ({ isPlaying }) => request.onStatus({ isPlaying })),
    player.addListener('timeUpdate', ({ currentTime }) => request.onStatus({ positionS: currentTime })),
    player.addListener('playToEnd', request.onEnd),
  ];
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
  // A native player starts loading in its constructor, so `statusChange` may already have fired.
  handleStatus(player.status);

  return () => {
    for (const subscription of subscriptions) subscription.remove();
    if (Platform.OS !== 'web') return;
    // `useVideoPlayer` releases only native players. On the web the interval and the download would continue.
    player.timeUpdateEventInterval = 0;
    void player.replaceAsync(null);
  };
}

export function DocentVideo({ request }: { request: LoadRequest }) {
  const player = useVideoPlayer(request.url);
  const viewRef = useRef<VideoView>(null);

  // A layout effect is cleaned up before `useVideoPlayer` releases the player.
  useLayoutEffect(() => connectPlayer(player, request), [player, request]);

  useLayoutEffect(() => {
    // Without an explicit `load()`, Safari on iOS may fetch only the metadata and never become `readyToPlay`.
    if (Platform.OS === 'web') viewRef.current?.nativeRef.current?.load();
  }, []);

  return (
    <VideoView
      ref={viewRef}
      player={player}
      playsInline
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
