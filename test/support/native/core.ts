jest.mock('react-native-nitro-modules', () => ({}));

// Host elements, so that a test can read what the app hands to the native map.
jest.mock('@rnmapbox/maps', () => ({
  ...Object.fromEntries(
    ['MapView', 'Camera', 'Images', 'ShapeSource', 'CircleLayer', 'FillLayer', 'LineLayer', 'SymbolLayer'].map(
      (name) => [name, name],
    ),
  ),
  StyleURL: { Dark: 'mapbox://dark', Outdoors: 'mapbox://outdoors' },
  setAccessToken: jest.fn(async (token) => token),
  setTelemetryEnabled: jest.fn(),
}));

// FlashList's own Jest set-up does this, but also swaps in an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});
