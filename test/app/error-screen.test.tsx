import { screen } from 'expo-router/testing-library';
import { fakeApi } from '../support/fake-services';
import { pressControl, renderApp } from '../support/render-app';

/** Renders a site whose picture throws, and returns once the cause has been removed. */
async function renderCrashedSite() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const api = fakeApi();
  const publicUrl = jest.spyOn(api, 'publicUrl').mockImplementation(() => {
    throw new Error('publicUrl failed');
  });
  const { view } = await renderApp('/site/lantern-cape', { api });
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  publicUrl.mockRestore();
  return view;
}

test('Retry renders the screen again after an unexpected error', async () => {
  await renderCrashedSite();
  await pressControl('Retry');
  expect(screen.getByRole('heading', { name: 'Lantern Cape' })).toBeTruthy();
});

test('the error screen leads back to the Map', async () => {
  const view = await renderCrashedSite();
  await pressControl('Open the Map');
  expect(view.getPathname()).toBe('/');
});
