// A host element, so that a test can read its props.
jest.mock('expo-navigation-bar', () => ({ NavigationBar: 'NavigationBar' }));
