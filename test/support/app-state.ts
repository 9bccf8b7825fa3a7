import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { settle } from './render-app';

/** Notifies the `change` listeners of the mocked AppState that have not been removed. */
export async function setAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  AppState.currentState = state;
  act(() =>
    calls.forEach(([event, listener], index) => {
      if (event === 'change' && results[index].value.remove.mock.calls.length === 0) listener(state);
    }),
  );
  await settle();
}

beforeEach(() => {
  AppState.currentState = 'active';
});
