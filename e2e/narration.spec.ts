import { randomBytes } from 'node:crypto';
import { signedQuery } from '../server/signing';
import { button, storeEarlier, tab } from './support/app';
import { exposeAudioElement } from './support/audio';
import { expect, test } from './support/fixtures';

const MEDIA_URL = '/site/seopjikoji?tab=media';

const getSeekBar = (page) => page.getByRole('slider', { name: 'Narration position' });
const getSeekBarValue = async (page) => Number(await getSeekBar(page).getAttribute('aria-valuenow'));
const getAudioTime = (page) => page.evaluate(() => window.audio?.currentTime ?? 0);
const getSentences = (page) => page.getByRole('group', { name: 'Transcript' }).locator('[aria-current]');

async function expectAudioToAdvance(page) {
  const startS = await getAudioTime(page);
  await expect.poll(() => getAudioTime(page)).toBeGreaterThan(startS + 0.2);
}

async function startPlayback(page) {
  await button(page, 'Play narration').click();
  await expectAudioToAdvance(page);
}

/** Media seconds per wall-clock second. The median of several samples discards those in which the machine stalled. */
const measurePlaybackRate = (page) =>
  page.evaluate(async () => {
    const rates = [];
    while (rates.length < 5) {
      const [startS, startMs] = [window.audio.currentTime, performance.now()];
      await new Promise((resolve) => window.audio.addEventListener('timeupdate', resolve, { once: true }));
      rates.push(((window.audio.currentTime - startS) * 1000) / (performance.now() - startMs));
    }
    return rates.sort((a, b) => a - b)[2];
  });

test.beforeEach(({ page }) => exposeAudioElement(page));

test('acceptance 6: at 1.25× the audio plays faster and the seek bar advances', async ({ page }) => {
  await page.goto(MEDIA_URL);
  await startPlayback(page);
  await expect.poll(() => measurePlaybackRate(page)).toBeCloseTo(1, 1);

  await button(page, 'Speed 1×. Switch to 1.25×').click();
  const initialValue = await getSeekBarValue(page);
  await expect.poll(() => measurePlaybackRate(page)).toBeCloseTo(1.25, 1);
  await expect.poll(() => getSeekBarValue(page)).toBeGreaterThan(initialValue);
  expect(await page.evaluate(() => window.audio.preservesPitch)).toBe(true);
});

test('acceptance 7: a site without narration has no audio player', async ({ page, backend }) => {
  const site = (await backend.catalogue()).sites.find(({ narrationPath }) => narrationPath === null);
  await page.goto(`/site/${site.id}?tab=media`);
  await expect(page.getByRole('tabpanel', { name: 'Media' })).not.toBeEmpty();
  await expect(page.getByRole('group', { name: 'Docent narration' })).toHaveCount(0);
});

test('a narration played once plays and seeks with the backend stopped', async ({ page, backend }) => {
  await page.goto(MEDIA_URL);
  await startPlayback(page);
  await expect(page.getByText('Saved for offline')).toBeVisible();
  await page.goto('/site/seopjikoji');
  await expect(page.getByRole('tabpanel', { name: 'Info' })).toBeVisible();
  await backend.stop();

  await tab(page, 'Media').click();
  await startPlayback(page);
  await getSentences(page).nth(8).click();
  await expect(getSentences(page).nth(8)).toHaveAttribute('aria-current', 'true');
  await expect.poll(() => getAudioTime(page)).toBeGreaterThan(45);
  await expectAudioToAdvance(page);
});

test('offline with nothing cached, Retry plays once the backend is back', async ({ page, backend }) => {
  await page.goto(MEDIA_URL);
  await expect(getSentences(page).first()).toBeVisible();
  await backend.stop();
  await button(page, 'Play narration').click();
  const player = page.getByRole('group', { name: 'Docent narration' });
  await expect(player.getByText('Narration unavailable offline')).toBeVisible();

  await backend.start();
  await button(player, 'Retry').click();
  await expectAudioToAdvance(page);
});

test('an expired URL is signed again, also when the device clock is wrong', async ({
  page,
  backend,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 403/);
  const signingKey = randomBytes(32).toString('hex');
  await backend.start({ signingKeys: [signingKey] });
  const expiresS = Math.floor(Date.now() / 1000) - 60;
  backend.intercept = ({ query: { path } }, reply) => {
    if (!path?.endsWith('.m4a')) return undefined;
    backend.intercept = undefined;
    const url = `/${path}?${signedQuery(signingKey, path, expiresS)}`;
    return reply.send({ url, expiresAt: new Date(expiresS * 1000).toISOString() });
  };
  await page.clock.setFixedTime('2020-01-01');
  await page.goto(MEDIA_URL);

  const refusal = page.waitForResponse((response) => response.status() === 403);
  await startPlayback(page);
  expect((await refusal).url()).toContain(`expires=${expiresS}`);
});

test('every control works by keyboard', async ({ page }) => {
  await page.goto(MEDIA_URL);
  await getSeekBar(page).focus();
  const pressKeys = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };

  await pressKeys('ArrowRight', 'ArrowRight', 'ArrowRight');
  await expect(getSeekBar(page)).toHaveAttribute('aria-valuetext', /^30 seconds of 1 minute/);
  await pressKeys('Tab', 'Enter');
  await expect(button(page, 'Speed 1.25×. Switch to 1×')).toBeFocused();
  await pressKeys('Tab', 'Enter');
  await expect.poll(() => getSeekBarValue(page)).toBe(20);
  await pressKeys('Tab', 'Tab', 'Enter');
  await expect.poll(() => getSeekBarValue(page)).toBe(30);
  await pressKeys('Shift+Tab', 'Space');
  await expect.poll(() => getAudioTime(page)).toBeGreaterThan(30);
  await pressKeys('Tab', 'Tab', 'Enter');
  await page.getByRole('radio', { name: '0.75×' }).press('Space');
  expect(await page.evaluate(() => window.audio.playbackRate)).toBe(0.75);
  await getSentences(page).first().press('Enter');
  await expect.poll(() => getAudioTime(page)).toBeLessThan(30);
});

test('a focused seek bar does not expose the advancing time to screen readers', async ({ page }) => {
  await page.goto(MEDIA_URL);
  await startPlayback(page);
  await getSeekBar(page).press('Home');
  await expect.poll(() => getAudioTime(page)).toBeGreaterThan(2);
  await expect(getSeekBar(page)).toHaveAttribute('aria-valuetext', /^0 seconds/);
});

test('dragging the seek bar moves the audio', async ({ page }) => {
  await page.goto(MEDIA_URL);
  await startPlayback(page);
  await button(page, 'Pause narration').click();
  await getSeekBar(page).dragTo(getSeekBar(page), { sourcePosition: { x: 10, y: 22 } });
  expect(await page.evaluate(() => window.audio.currentTime / window.audio.duration)).toBeCloseTo(0.5, 1);
});

test('the transcript scrolls to the sentence at the playback position', async ({ page }) => {
  await page.goto(MEDIA_URL);
  await expect(getSentences(page).last()).toBeAttached();
  await expect(getSentences(page).last()).not.toBeInViewport();
  await getSeekBar(page).press('End');
  await expect(getSentences(page).last()).toBeInViewport({ ratio: 0.99 });
});

test('playback continues in the mini-player while browsing', async ({ page }) => {
  await page.goto(MEDIA_URL);
  await startPlayback(page);
  await tab(page, 'Info').click();
  const miniPlayer = page.getByRole('group', { name: 'Narration player' });
  await expect(miniPlayer).toContainText('Seopjikoji');
  await expectAudioToAdvance(page);
  await button(miniPlayer, 'Pause narration').click();
  expect(await page.evaluate(() => window.audio.paused)).toBe(true);
});

test('a browser with no Korean voice shows the Korean text and plays the English audio', async ({ page }) => {
  await storeEarlier(page, { 'settings.language': 'ko' });
  await page.addInitScript(() => (speechSynthesis.getVoices = () => []));
  await page.goto(MEDIA_URL);
  await button(page, '해설 재생').click();
  await expectAudioToAdvance(page);
  await expect(page.getByText(/소리는 영어로 나옵니다/)).toBeVisible();
  await expect(page.locator('[aria-current=true]')).toHaveText(/[가-힣]/);
});
