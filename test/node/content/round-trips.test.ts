import fc from 'fast-check';
import { parse, stringify } from 'yaml';
import { editYaml } from '../../../scripts/content/edit-yaml';
import { DAY_NAMES } from '../../../scripts/formats/hours-file';
import { readHours, writeHours } from '../../../scripts/sheet/hours-text';
import { guardFormula, unguardFormula } from '../../../scripts/sheet/layout';
import { HOLIDAYS } from '../../../src/lib/vocabulary';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 300 });
const some = (item) => fc.uniqueArray(item, { minLength: 1, maxLength: 12 });
const anyOf = (fields, requiredKeys = []) =>
  fc.record(fields, { requiredKeys }).filter((found) => Object.keys(found).length > 0);

test('any hours come back from their cell as they went in', () => {
  const [day, time] = [fc.constantFrom(...DAY_NAMES), fc.constantFrom('00:00', '02:00', '09:30', '18:00', '24:00')];
  const months = some(fc.integer({ min: 1, max: 12 }));
  const hours = anyOf({
    always: fc.constant(true),
    open: some(anyOf({ from: time, to: time, lastEntry: time, days: some(day), months }, ['from', 'to'])),
    marketDays: some(fc.integer({ min: 1, max: 31 })),
    closed: anyOf({
      weekly: some(day),
      nth: some(fc.record({ week: fc.integer({ min: 1, max: 5 }), day })),
      dates: some(fc.constantFrom('01-01', '2027-03-02')),
      holidays: some(fc.constantFrom(...HOLIDAYS)),
      onHoliday: fc.constantFrom('open', 'nextDay'),
    }),
  });
  holds(hours, (rules) => void expect(readHours(writeHours(rules))).toEqual(rules));
});

test('hours read the same as people type them', () => {
  expect(
    readHours('November to February  SAT,Sun 9:00 – 17：00, last entry 16:30\nClosed: 3rd monday, Chuseok Eve;'),
  ).toEqual({
    open: [{ months: [11, 12, 1, 2], days: ['sat', 'sun'], from: '09:00', to: '17:00', lastEntry: '16:30' }],
    closed: { nth: [{ week: 3, day: 'mon' }], holidays: ['chuseokEve'] },
  });
});

test.each([
  '9am-6pm',
  '09:00-18:00 except Mon',
  'summer 09:00-18:00',
  'closed 1/2',
  'closed last Mon',
  'Ma 09:00-18:00',
])('"%s" is refused rather than guessed', (text) => expect(() => readHours(text)).toThrow(/write/));

test('guarding a formula loses nothing', () => {
  holds(fc.stringMatching(/^['=+@a-]{0,4}$/), (text) => unguardFormula(guardFormula(text)) === text);
});

describe('editing YAML', () => {
  const TEXT = `# About the cape.
name: {en: "Cape",   ko: 곶} # as on the sign
open:
  # Summer
  - { from: '09:00', to: '19:00' }
  - { from: '10:00', to: '17:00' } # winter
features: {}

# Ask again in spring.
phone:
    number: 064-000-0000 # the office
`;
  const edit = (change) => editYaml(TEXT, { ...parse(TEXT), ...change });

  test('touches only what changed', () => {
    expect(edit({ name: { en: 'Cape', ko: '새 곶' } })).toBe(TEXT.replace('곶', '새 곶'));
    expect(edit({ open: [{ from: '10:00', to: '17:00' }] })).toBe(TEXT.replace(/.*19:00.*\n/, ''));
    expect(edit({ phone: { number: '064-000-1111', source: 'a' } })).toBe(
      `${TEXT.replace('0000', '1111')}    source: a\n`,
    );
    expect(edit({ features: { toilet: { value: 'no' } } })).toBe(TEXT.replace(' {}', '\n  toilet: { value: no }'));
    expect(edit({ features: undefined })).toBe(TEXT.replace('features: {}\n', ''));
  });

  test('keeps Windows line ends', () => {
    expect(editYaml('a: 1\r\nb: 2\r\n', { a: 1, b: 3, c: 4 })).toBe('a: 1\r\nb: 3\r\nc: 4\r\n');
  });

  test('gives the wanted value from any layout, whatever the text holds', () => {
    const { tree } = fc.letrec((tie) => ({
      tree: fc.dictionary(fc.constantFrom('a', 'b', 'c'), tie('value'), { minKeys: 1, noNullPrototype: true }),
      value: fc.oneof(
        { maxDepth: 3 },
        fc.oneof(fc.string(), fc.constantFrom('no', 'true', '12', '09:00', 'a\nb', '곶, 길'), fc.nat(), fc.boolean()),
        fc.array(
          fc.oneof(fc.nat(2), fc.record({ a: fc.nat(1), b: fc.nat(1) }, { requiredKeys: [], noNullPrototype: true })),
          { maxLength: 3 },
        ),
        tie('tree'),
      ),
    }));
    holds(tree, tree, fc.constantFrom('any', 'flow'), fc.boolean(), (before, after, collectionStyle, indentSeq) => {
      const text = `# Top\nsite:\n${stringify(before, { collectionStyle, indentSeq }).replace(/^(?=.)/gm, '  ')}last: 1 # End\n`;
      const edited = editYaml(text, { site: after, last: 1 });
      expect(parse(edited).site).toEqual(after);
      expect(edited).toMatch(/^# Top\n[^]*\nlast: 1 # End\n$/);
    });
  });
});
