import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;
const CHECK_MS = 5000;

function subscribe(onChange: () => void) {
  const timer = setInterval(onChange, CHECK_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The current minute, in milliseconds since the epoch. */
export const useNow = () => useSyncExternalStore(subscribe, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
