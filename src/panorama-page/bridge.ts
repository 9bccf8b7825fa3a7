import type { PageCommand, PageEvent } from '../lib/panorama/messages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const isInWebView = window === parent;

export function postEvent(event: PageEvent): void {
  const message = JSON.stringify(event);
  if (isInWebView) window.ReactNativeWebView?.postMessage(message);
  else parent.postMessage(message, '*');
}

export function listenForCommands(onCommand: (command: PageCommand) => void): void {
  // react-native-webview dispatches synthetic events, which have no source.
  const expectedSource = isInWebView ? null : parent;
  function handleMessage({ source, data }: MessageEvent<string>) {
    if (source === expectedSource) onCommand(JSON.parse(data));
  }
  // iOS dispatches on `window`. Android dispatches on `document` without bubbling, so only capturing receives both.
  addEventListener('message', handleMessage, { capture: true });
}
