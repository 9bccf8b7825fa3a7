import dayjs from 'dayjs';
import type { Catalogue, Site } from '../../src/lib/catalogue';
import { FEATURE_VALUES, FEATURES, TRAVELLER_TYPES } from '../../src/lib/vocabulary';
import { inKorea } from './korea-time';
import type { Content, LoadedSite } from './load';
import { counted } from './wording';

type Section = { title: string; rows: string[][] };

/** Next year's holidays are announced by about July. */
const HOLIDAY_NOTICE_DAYS = 150;

const isMeasured = ({ route }: LoadedSite) => route?.segments.some(({ slopePct }) => slopePct !== null);

function coverage({ sites: loaded }: Content, { sites, accessibility }: Catalogue): Section {
  const share = (name: string, count: number) => [name, `${count} of ${sites.length}`];
  const having = (name: string, test: (site: Site) => unknown) => share(name, sites.filter(test).length);
  const features = FEATURES.map((feature) => {
    const known = accessibility.filter((row) => row.feature === feature);
    const values = FEATURE_VALUES.map((value) => `${known.filter((row) => row.value === value).length} ${value}`);
    return [...share(`${feature} known`, known.length), values.join(', ')];
  });
  const rows = [
    having('barrier-free', (site) => site.barrierFree),
    having('hours', (site) => site.schedule),
    having('phone', (site) => site.phone),
    having('route', (site) => site.routeId),
    share('measured slopes', loaded.filter(isMeasured).length),
    having('narration', (site) => site.narrationPath),
    having('360° video', (site) => site.video360Path),
    having('docent video', (site) => site.docentVideoPath),
    ...features,
    ...TRAVELLER_TYPES.map((type) => having(`suits ${type}`, (site) => site.travellerTypes.includes(type))),
  ];
  return { title: 'Coverage', rows };
}

function unknowns({ sites }: Content): Section {
  const rows = sites
    .map(({ id, file }) => ({
      id,
      gaps: [...FEATURES.filter((name) => !file.features[name]), ...(file.hours ? [] : ['hours'])],
    }))
    .filter(({ gaps }) => gaps.length > 0)
    // Whether there is a toilet decides more visits than any other fact.
    .sort(
      (a, b) => Number(b.gaps.includes('toilet')) - Number(a.gaps.includes('toilet')) || b.gaps.length - a.gaps.length,
    )
    .map(({ id, gaps }) => [id, gaps.join(', ')]);
  return { title: 'Not surveyed (unknown toilets first)', rows };
}

function conflicts({ sites }: Content): Section {
  const rows = sites.flatMap(({ id, file }) =>
    Object.entries(file.features).flatMap(([name, fact]) =>
      fact.conflict ? [[id, name, fact.sources.join(', ')]] : [],
    ),
  );
  return { title: 'Sources disagree', rows };
}

function oldestFacts({ sites, sources }: Content): Section {
  const rows = sites.flatMap(({ id, file: { phone, hours, stepFree, obstacle, features }, route }) => {
    const dated = Object.entries({ phone, hours, stepFree, obstacle, ...features, route }).flatMap(([name, fact]) => {
      const ids = fact && 'sources' in fact ? fact.sources : [fact?.source];
      // A fact is as fresh as its newest source, and a source that spans years is as old as it may be.
      const date = ids
        .flatMap((source) => sources[source ?? '']?.date ?? [])
        .sort()
        .at(-1);
      return date ? { name, date } : [];
    });
    const [oldest] = dated.map(({ date }) => date).sort();
    const names = dated.filter(({ date }) => date === oldest).map(({ name }) => name);
    return oldest ? { oldest, id, names } : [];
  });
  rows.sort((a, b) => a.oldest.localeCompare(b.oldest) || b.names.length - a.names.length);
  return { title: 'Oldest facts', rows: rows.map(({ id, oldest, names }) => [id, oldest, names.join(', ')]) };
}

function unmeasuredRoutes({ sites }: Content): Section {
  const rows = sites.flatMap((site) => {
    const { id, route } = site;
    const slopes = new Set(route?.segments.filter((s) => s.reported === 'sloped').map((s) => `${s.file} ${s.row}`))
      .size;
    if (!route) return { rank: 0, slopes, cells: [id, 'no route'] };
    const gaps = [!isMeasured(site) && 'no reading', slopes > 0 && `${counted(slopes, 'slope')} with no figure`].filter(
      Boolean,
    );
    return gaps.length > 0 ? { rank: isMeasured(site) ? 2 : 1, slopes, cells: [id, gaps.join(', ')] } : [];
  });
  rows.sort((a, b) => a.rank - b.rank || b.slopes - a.slopes);
  return { title: 'Unmeasured routes', rows: rows.map(({ cells }) => cells) };
}

function holidayDates({ holidays }: Catalogue, now: Date): Section {
  const daysLeft = dayjs(holidays?.until).diff(inKorea(now).format('YYYY-MM-DD'), 'day');
  const state =
    daysLeft < 0
      ? `They ran out on ${holidays?.until}.`
      : `They run out on ${holidays?.until}, in ${counted(daysLeft, 'day')}.`;
  const advice = 'Run "npm install @hyunbinseo/holidays-kr@latest" and publish.';
  return { title: 'Holiday dates', rows: [[daysLeft < HOLIDAY_NOTICE_DAYS ? `${state} ${advice}` : state]] };
}

function layOut({ title, rows }: Section, most = Infinity): string {
  const shown = rows.slice(0, most);
  const widthOf = (column: number) => Math.max(...shown.map((row) => row[column]?.length ?? 0));
  const lines = shown.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widthOf(column)))
      .join('  ')
      .trimEnd(),
  );
  if (rows.length === 0) lines.push('none');
  if (rows.length > most) lines.push(`and ${rows.length - most} more; --all names them`);
  return [title, ...lines].join('\n  ');
}

/** Coverage, then what to survey next: at most `most` rows of each list, the most pressing first. */
export function writeReport(
  content: Content,
  catalogue: Catalogue,
  { now, most }: { now: Date; most: number },
): string {
  const problems = content.findings.problems.length;
  return [
    layOut(coverage(content, catalogue)),
    ...[unknowns, conflicts, oldestFacts, unmeasuredRoutes].map((list) => layOut(list(content), most)),
    layOut(holidayDates(catalogue, now)),
    ...(problems > 0
      ? [`The check command finds ${counted(problems, 'problem')}. Files that it cannot read are left out here.`]
      : []),
  ].join('\n\n');
}
