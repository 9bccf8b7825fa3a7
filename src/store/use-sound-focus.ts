import { defineStore, hookFor } from './define-store';

type SoundFocus = {
  /** Stops whoever held the focus. `stop` is called when another takes it, unless it was released first. */
  take(stop: () => void): () => void;
};

/** One thing sounds at a time: the narration, a video, or the microphone of voice search. */
export const soundFocusStore = defineStore<SoundFocus>(() => {
  let holder: { stop(): void } | undefined;
  return {
    take(stop) {
      const [previous, taker] = [holder, { stop }];
      holder = taker;
      if (previous?.stop !== stop) previous?.stop();
      return () => {
        if (holder === taker) holder = undefined;
      };
    },
  };
});

export const useSoundFocus = hookFor(soundFocusStore);
