/** The worker takes control only after it has cached the whole release. */
export const waitForServiceWorker = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Also empties the HTTP cache, so that only what the app itself has stored can answer a request. */
export async function goOffline(page, backend) {
  await waitForServiceWorker(page);
  await backend.stop();
  await page.context().setOffline(true);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
}
