import { act } from 'expo-router/testing-library';
import { fakeApi, fakePosition } from './fake-services';
import { createCatalogue, ORIGIN } from './nearby-fixture';
import { renderApp } from './render-app';

/** Renders `url` at `ORIGIN`, with a catalogue made of `catalogueFields`. Returns the services. */
export async function renderAtOrigin(url, catalogueFields, overrides = {}) {
  const api = fakeApi(createCatalogue(catalogueFields));
  const { services } = await renderApp(url, { api, position: fakePosition(ORIGIN), ...overrides });
  return services;
}

export const moveUser = (services, position) => act(async () => services.position.moveTo(position));
