import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Providers } from '@/components/shell/providers';
import { fakeServices } from './fake-services';

/** Lets promises and due timers run. Timers are fake under `renderRouter`. */
export const settle = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** Opens the real routes at `url`, with stand-ins for whatever `overrides` leaves out. */
export async function renderApp(url, overrides = {}, options = {}) {
  const services = fakeServices(overrides);
  const view = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <Providers services={services}>{children}</Providers>,
    ...options,
  });
  await settle();
  await settle();
  return { services, view };
}
