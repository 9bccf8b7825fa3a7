// The service worker fetches the whole app, so it starts only once the first screen has stopped loading things.
const QUIET_MS = 2500;
const LATEST_MS = 30_000;

let timer: ReturnType<typeof setTimeout> | undefined;
const loads = new PerformanceObserver(waitForQuiet);

function waitForQuiet() {
  clearTimeout(timer);
  timer = setTimeout(register, performance.now() < LATEST_MS ? QUIET_MS : 0);
}

async function register() {
  loads.disconnect();
  // A private window may refuse, and a check fails with no signal. The app works on either way.
  const registration = await navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
  document.addEventListener('visibilitychange', () => !document.hidden && registration?.update().catch(() => {}));
}

addEventListener('load', () => {
  loads.observe({ type: 'resource' });
  waitForQuiet();
});

export {};
