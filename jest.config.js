const ES_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'tamagui',
  '@tamagui',
  'lucide-react-native',
  '@shopify',
  '@rnmapbox',
  '@hyunbinseo',
  'iconv-lite',
  'p-limit',
  'yocto-queue',
];

const shared = {
  roots: ['<rootDir>/test', '<rootDir>/src'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const onNode = (name) => ({
  ...shared,
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  moduleNameMapper: { '^@/locales/(.*)$': '<rootDir>/locales/$1', '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
});

const onPhone = (platform) => {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...shared,
    displayName: platform,
    testMatch: ['<rootDir>/test/app/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.ts'],
  };
};

module.exports = {
  testTimeout: 120_000,
  projects: [onNode('node'), onPhone('ios'), onPhone('android'), onNode('release'), onNode('media')],
};
