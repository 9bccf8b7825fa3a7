import en from '@/locales/en.json';
import ko from '@/locales/ko.json';

/** Korean has one plural form, so English `_one` keys have no counterpart. */
const flattenMessages = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) => {
    if (key.endsWith('_one')) return [];
    return typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`);
  });

const listPlaceholders = (locale) =>
  Object.fromEntries(flattenMessages(locale).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));

test('Korean has every English key, with the same placeholders', () => {
  expect(listPlaceholders(ko)).toEqual(listPlaceholders(en));
});

test('only names stay in Latin letters in Korean', () => {
  const latinWords = flattenMessages(ko).flatMap(([, text]) => text.replace(/{{\w+}}/g, '').match(/[a-z]{4,}/gi) ?? []);
  expect(new Set(latinWords)).toEqual(new Set(['Apple', 'English', 'Google', 'HTTPS', 'JAXA', 'Mapbox', 'Pretendard']));
});
