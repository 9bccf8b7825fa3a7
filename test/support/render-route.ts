import { screen } from 'expo-router/testing-library';
import { fakeApi, fakeStorage } from './fake-services';
import { fixtureCatalogue } from './fixture-catalogue';
import { renderApp } from './render-app';

/** Opens `url` with `route` as Lantern Cape's route. Other options override services. */
export async function renderWithRoute(url, route, { mobility = 'none', language = 'en', ...overrides } = {}) {
  const camera = { setCamera: jest.fn() };
  const storage = fakeStorage({
    'needs.mobility': JSON.stringify(mobility),
    'settings.language': JSON.stringify(language),
  });
  const api = fakeApi(fixtureCatalogue({ routes: route ? [route] : [] }));
  return { camera, ...(await renderApp(url, { api, storage, ...overrides }, { createNodeMock: () => camera })) };
}

/** The props of the topmost map's `ShapeSource` with this id. */
export const getMapSource = (id) =>
  screen.UNSAFE_getAllByType('ShapeSource').findLast(({ props }) => props.id === id)?.props;

export const getFeatureProperties = (sourceId) =>
  getMapSource(sourceId).shape.features.map(({ properties }) => properties);
