const { PluralRules } = Intl;

afterEach(() => {
  Intl.PluralRules = PluralRules;
});

/** Loads the module as Hermes does, which has `Intl` but no `Intl.PluralRules`. */
function createHermesTranslator(language) {
  delete Intl.PluralRules;
  jest.resetModules();
  return jest.requireActual('@/services/translator').createTranslator(language);
}

test.each([
  ['ko', 1, '관광지 1곳'],
  ['en', 1, '1 site'],
  ['en', 2, '2 sites'],
])('without a built-in Intl.PluralRules, %s with count %i reads "%s"', (language, count, expected) => {
  expect(createHermesTranslator(language).t('explore.count', { count })).toBe(expected);
});
