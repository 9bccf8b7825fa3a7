export type SoundState = 'waiting' | 'playing' | 'paused' | 'ended' | 'failed';
/** `durationS` is 0 until it is known. */
export type SoundStatus = { state: SoundState; positionS: number; durationS: number };

export type SoundOptions = {
  startS: number;
  rate: number;
  /** What the lock screen shows. */
  nowPlaying: { title: string; artist: string; artworkUrl?: string };
  /** Also reports what the lock screen, headphones or a phone call did. Never called during a call to the sound. */
  onStatus(status: SoundStatus): void;
};

/** Seeking and changing the rate leave a paused sound paused. After `close` it reports nothing more. */
export type Sound = {
  play(): void;
  pause(): void;
  seek(seconds: number): void;
  setRate(rate: number): void;
  close(): void;
};

export type FileSound = Sound & {
  /** Plays `uri` from `startS` instead of the current source, and keeps the lock-screen controls. */
  playSource(uri: string, startS: number): void;
};

export type AudioService = {
  /** Starts playing. One sound is open at a time. */
  start(uri: string, options: SoundOptions): FileSound;
  /** Sets the phone up for playback again, after something else, such as speech recognition, has changed that. */
  restoreSession(): Promise<void>;
};
