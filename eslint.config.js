const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'lib'];

const noStandIns = { regex: '^[./]+/(dev|test|e2e|bench)(/|$)', message: 'Stand-ins are handed in, never imported.' };
const noIconRoot = { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import the one icon.' };
const noPlatform = { regex: '^(@/|react|expo|@expo|tamagui|node:)', message: 'lib holds pure rules.' };
const onlyLib = { regex: '^@/|/src/(?!lib/)', message: 'Only src/lib is shared with the app.' };
const restrict = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [noStandIns, noIconRoot, ...patterns] }] },
});

const layerRules = LAYERS.slice(1).map((layer, index) =>
  restrict(
    [`src/${layer}/**`],
    { regex: `^(@|[./]+)/(${LAYERS.slice(0, index + 1).join('|')})/`, message: `Imports run ${LAYERS.join(' → ')}.` },
    ...(layer === 'lib' ? [noPlatform] : []),
  ),
);

module.exports = defineConfig([
  globalIgnores([
    'src/generated',
    'dist',
    'build',
    'published',
    'android',
    'ios',
    'test-results',
    '**/.expo',
    '**/.cache',
  ]),
  expo,
  {
    // tsc already checks these, and they parse every imported package again.
    rules: Object.fromEntries(
      ['namespace', 'default', 'named', 'export', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,server,scripts,tools,dev}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  restrict(['index.tsx', 'src/**', 'tools/**']),
  ...layerRules,
  restrict(['server/**', 'scripts/**'], onlyLib),
]);
