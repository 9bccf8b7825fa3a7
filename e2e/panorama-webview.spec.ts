import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';

// Runs the bundled 360° page as react-native-webview does: a top-level about:blank document with an injected bridge.

const MESSAGE_TARGETS = { iOS: 'window', Android: 'document' };

for (const [platform, target] of Object.entries(MESSAGE_TARGETS)) {
  test(`the 360° page renders a cross-origin video when messaged as on ${platform}`, async ({
    page,
    backend,
    request,
  }) => {
    const { html } = JSON.parse(readFileSync('src/generated/panorama-page.json', 'utf8'));
    const [{ video360Path }] = (await backend.catalogue()).sites;
    const { url } = await (await request.get('/media-url', { params: { path: video360Path } })).json();
    const getEventTypes = () => page.evaluate(() => window.eventTypes);

    await page.evaluate(() => {
      window.eventTypes = [];
      window.ReactNativeWebView = { postMessage: (message) => window.eventTypes.push(JSON.parse(message).type) };
    });
    await page.setContent(html);
    await expect.poll(getEventTypes).toEqual(['ready']);

    const data = JSON.stringify({ type: 'load', url: backend.url + url, reduceMotion: false });
    await page.evaluate(({ target, data }) => window[target].dispatchEvent(new MessageEvent('message', { data })), {
      target,
      data,
    });
    await expect.poll(getEventTypes).toContain('loaded');
  });
}
