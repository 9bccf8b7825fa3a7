import { createAudioPlayer, type AudioMetadata, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

const STATUS_INTERVAL_MS = 250;

/**
 * Provides players that own the lock-screen controls. iOS reuses one player: every `setActiveForLockScreen` call adds
 * remote command handlers that are never removed, so a headset button would toggle twice (expo/expo#50071).
 */
export function createPlayerPool() {
  let idlePlayer: AudioPlayer | undefined;

  return {
    acquirePlayer(metadata: AudioMetadata): AudioPlayer {
      if (idlePlayer) {
        idlePlayer.updateLockScreenMetadata(metadata);
        return idlePlayer;
      }
      // By default iOS deactivates the session after a pause, which cuts off the video or voice search that caused it.
      const player = createAudioPlayer(null, { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true });
      // Before loading, because Android starts a playback service only while the app is in the foreground.
      player.setActiveForLockScreen(true, metadata, { showSeekBackward: true, showSeekForward: true });
      return player;
    },
    releasePlayer(player: AudioPlayer) {
      player.pause();
      if (Platform.OS === 'ios') {
        // An empty source unloads the item. The native function rejects `null`.
        player.replace({});
        idlePlayer = player;
        return;
      }
      // Unlike `clearLockScreenControls`, this also works while the playback service is still binding.
      player.setActiveForLockScreen(false);
      player.remove();
      player.release();
    },
  };
}
