import fc from 'fast-check';
import { estimateWidthEm, getCaptionAt, splitCaption } from '@/lib/captions';
import { holds } from '../../support/property';

const LONGEST_WORD = 'wheelchair';
const texts = fc
  .array(fc.constantFrom('a', 'ramp', '8.8%', LONGEST_WORD, '쉼터가', '있습니다.'), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  })
  .map((words) => words.join(' '));
const widthsEm = fc.integer({ min: 1, max: 80 });

test('splitting keeps every word, in order', () => {
  holds(fc.property(texts, widthsEm, (text, maxWidthEm) => splitCaption(text, maxWidthEm).join(' ') === text));
});

test('a segment exceeds the maximum width by less than one word', () => {
  holds(
    fc.property(texts, widthsEm, (text, maxWidthEm) => {
      const widestEm = Math.max(...splitCaption(text, maxWidthEm).map(estimateWidthEm));
      expect(widestEm).toBeLessThan(maxWidthEm + estimateWidthEm(`${LONGEST_WORD} `));
    }),
  );
});

describe('getCaptionAt', () => {
  const cues = [{ text: 'The path is level and wide.', startS: 1, endS: 5 }];

  test('returns a cue that fits as a whole', () => {
    expect(getCaptionAt(cues, 1, 40)).toBe('The path is level and wide.');
  });

  test('returns the segments of a wider cue in turn', () => {
    expect([1, 4.99].map((positionS) => getCaptionAt(cues, positionS, 10))).toEqual(['The path is', 'level and wide.']);
  });

  test.each([0, 5])('returns nothing at %d s, outside every cue', (positionS) => {
    expect(getCaptionAt(cues, positionS, 40)).toBeUndefined();
  });
});
