import { isOnIsland } from '../../src/lib/island/on-island';
import { position } from '../formats/common';
import { hoursFile } from '../formats/hours-file';
import { findImpossibleHours } from './check-hours';
import type { Path, Remark } from './explain';

type Group = Record<string, unknown>;
/** `sourceIds` is missing when sources.yaml cannot be read, and then no reference is blamed. */
type Rule = (value: unknown, group: Group, sourceIds?: ReadonlySet<string>) => Remark[];

const here = (message: string | false): Remark[] => (message ? [{ path: [], message }] : []);
const hoursRules = hoursFile.pick({ always: true, open: true, closed: true }).loose();

const namesKnownSource: Rule = (value, _group, sourceIds) =>
  here(typeof value === 'string' && sourceIds?.has(value) === false && `"${value}" is not in sources.yaml`);

const liesOnIsland: Rule = (value) => {
  const [lat, lng] = position.safeParse(value).data ?? [];
  if (lat === undefined || lng === undefined || isOnIsland({ lat, lng })) return [];
  const advice = isOnIsland({ lat: lng, lng: lat }) ? '; the two are swapped, and latitude comes first' : '';
  return here(`[${lat}, ${lng}] is off the island${advice}`);
};

const isPlainText: Rule = (value) =>
  here(
    /(?!\s)[\p{Cc}\uFFFD]/u.test(typeof value === 'string' ? value : '') &&
      'the text holds a damaged or invisible character; type it again',
  );

const isKorean: Rule = (value) => {
  const untranslated = typeof value === 'string' && value.trim() !== '' && !/\p{Script=Hangul}/u.test(value);
  return here(untranslated && 'the Korean translation is missing: this text has no Hangul');
};

const RULES = new Map<string, Rule>(
  Object.entries<Rule>({
    source: namesKnownSource,
    sources: (value, ...rest) => [value].flat().flatMap((source) => namesKnownSource(source, ...rest)),
    position: liesOnIsland,
    at: liesOnIsland,
    hours: (value) => {
      const { data } = hoursRules.safeParse(value);
      return data ? findImpossibleHours(data) : [];
    },
    en: isPlainText,
    ko: (...field) => [...isPlainText(...field), ...isKorean(...field)],
    conflict: (value, group) =>
      here(value === true && group.value === 'yes' && 'where sources disagree, the value cannot be yes'),
  }),
);

/**
 * Applies the rules that hold wherever a field appears. It reads the file as written rather than as parsed, so that a
 * slip in one field does not hide the problems of the others.
 */
export function findFieldFaults(raw: unknown, sourceIds?: ReadonlySet<string>): Remark[] {
  // A YAML alias can repeat a group, or even put it inside itself.
  const seen = new Set<unknown>();
  function visit(group: unknown, above: Path): Remark[] {
    if (typeof group !== 'object' || group === null || seen.has(group)) return [];
    seen.add(group);
    return Object.entries(group).flatMap(([key, value]) => {
      const path = [...above, Array.isArray(group) ? Number(key) : key];
      const own = RULES.get(key)?.(value, group as Group, sourceIds) ?? [];
      return [...own.map((remark) => ({ ...remark, path: [...path, ...remark.path] })), ...visit(value, path)];
    });
  }
  return visit(raw, []);
}
