import type { EnterFullScreen } from './types';

export const enterFullScreen: EnterFullScreen = (onExit) => {
  // Safari on iPhone has no Fullscreen API for elements. The player still fills the browser window.
  if (!document.fullscreenEnabled) return () => {};

  function handleChange() {
    if (!document.fullscreenElement) onExit();
  }
  document.addEventListener('fullscreenchange', handleChange);
  const request = document.documentElement.requestFullscreen().catch(() => {});

  return async () => {
    document.removeEventListener('fullscreenchange', handleChange);
    await request;
    if (document.fullscreenElement) await document.exitFullscreen();
  };
};
