import { fireEvent, screen } from 'expo-router/testing-library';
import { BUFFERING_TIMEOUT_MS } from '@/store/video-playback';
import { disconnectBackend, getLastSound, startPlayback } from '../support/narration-fixture';
import { pressControl, settle } from '../support/render-app';
import { setAppState } from '../support/app-state';
import { docentDriver, panoramaDriver, renderMediaTab, startVideo, URL_LIFETIME_MS } from '../support/video-fixture';

const queryErrorMessage = () => screen.queryByText('Video unavailable offline');

describe.each([docentDriver, panoramaDriver])('$label', (driver) => {
  let services;
  beforeEach(async () => {
    services = await renderMediaTab();
  });

  test('requests its signed URL only when opened, and then plays it', async () => {
    expect(services.api.signedUrl).not.toHaveBeenCalled();
    await startVideo(driver);
    expect(driver.getUrl()).toMatch(/\.mp4\?signature=1$/);
    expect(driver.isPlaying()).toBe(true);
  });

  test('is unavailable after the timeout when the player never answers', async () => {
    await pressControl(driver.label);
    await settle(BUFFERING_TIMEOUT_MS - 1);
    expect(queryErrorMessage()).toBeNull();
    await settle(1);
    expect(queryErrorMessage()).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeTruthy();
  });

  test('is unavailable after the timeout when playback stalls', async () => {
    await startVideo(driver);
    await driver.emitBuffering();
    await settle(BUFFERING_TIMEOUT_MS);
    expect(queryErrorMessage()).toBeTruthy();
  });

  test('plays on Retry once the connection is back', async () => {
    const reconnect = disconnectBackend(services);
    await pressControl(driver.label);
    expect(queryErrorMessage()).toBeTruthy();
    reconnect();
    await pressControl('Retry');
    await driver.emitLoaded();
    expect(driver.isPlaying()).toBe(true);
  });

  test('resumes at the same position with a new URL after an error', async () => {
    await startVideo(driver);
    await driver.emitPosition(12);
    await driver.emitError();
    await driver.emitLoaded();
    expect(driver.getUrl()).toMatch(/signature=2$/);
    expect(driver.getSeekPosition()).toBe(12);
    expect(driver.isPlaying()).toBe(true);
  });

  test('requests a new URL when playback stalls on an expired one', async () => {
    await startVideo(driver);
    await settle(URL_LIFETIME_MS);
    await driver.emitBuffering();
    await settle(BUFFERING_TIMEOUT_MS);
    await driver.emitLoaded();
    expect(driver.getUrl()).toMatch(/signature=2$/);
  });

  test('retries only once', async () => {
    await pressControl(driver.label);
    await driver.emitError();
    await driver.emitError();
    expect(services.api.signedUrl).toHaveBeenCalledTimes(2);
    expect(queryErrorMessage()).toBeTruthy();
  });

  test('pauses the narration', async () => {
    await startPlayback();
    expect(getLastSound(services).state).toBe('playing');
    await startVideo(driver);
    expect(getLastSound(services).state).toBe('paused');
  });

  test('pauses in the background and stays paused on return', async () => {
    await startVideo(driver);
    await setAppState('background');
    await setAppState('active');
    expect(driver.isPlaying()).toBe(false);
  });

  test("seeks with a screen reader's adjust action", async () => {
    await startVideo(driver);
    await driver.emitPosition(10);
    fireEvent(screen.getByLabelText('Video position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(driver.getSeekPosition()).toBe(15);
  });
});
