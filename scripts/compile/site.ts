import type { Accessibility, Facility, Route, Site } from '../../src/lib/catalogue';
import { FEATURES } from '../../src/lib/vocabulary';
import type { Bilingual } from '../formats/common';
import type { RouteFile } from '../formats/route-file';
import type { SiteFile } from '../formats/site-file';
import { compileSiteFacilities } from './facilities';
import { compileSchedule, summariseWeek } from './hours';
import { compileRoute } from './route';
import { judgeSite } from './suits';

/** A site's records in the catalogue. Publishing adds its media and `updatedAt`. */
export type CompiledSite = { site: Site; accessibility: Accessibility[]; facilities: Facility[]; route?: Route };

function sourcedNote({ note, sources: [source, ...others] }: { note: Bilingual; sources: string[] }) {
  return { note: note.en, ko: { note: note.ko }, source, otherSources: others.length > 0 ? others : undefined };
}

function compileSupport({ support }: SiteFile): Site['support'] {
  if (!support) return undefined;
  return (['visual', 'hearing', 'stroller'] as const).flatMap((traveller) =>
    support[traveller] ? { traveller, ...sourcedNote(support[traveller]) } : [],
  );
}

export function compileSite(id: string, file: SiteFile, routeFile?: RouteFile): CompiledSite {
  const { name, address, description, position, phone, hours, stepFree, obstacle, features } = file;
  const route = routeFile && compileRoute(id, routeFile);
  const schedule = hours && compileSchedule(hours);
  const site: Site = {
    id,
    name: name.en,
    type: file.type,
    lat: position[0],
    lng: position[1],
    address: address.en,
    phone: phone?.number ?? null,
    description: description.en,
    hours: schedule ? summariseWeek(schedule) : [],
    closedNote: hours?.note?.en ?? null,
    ...judgeSite(file, route),
    photoPath: '',
    video360Path: null,
    docentVideoPath: null,
    narrationPath: null,
    routeId: route ? id : null,
    updatedAt: '',
    ko: { name: name.ko, address: address.ko, description: description.ko, closedNote: hours?.note?.ko },
    sources: [...new Set([...file.sources, ...(phone ? [phone.source] : [])])],
    schedule,
    hoursSource: hours?.source,
    stepFree: stepFree && sourcedNote(stepFree),
    obstacle: obstacle && { kind: obstacle.kind, avoidable: obstacle.avoidable, ...sourcedNote(obstacle) },
    support: compileSupport(file),
  };
  const accessibility = FEATURES.flatMap((feature) => {
    const fact = features[feature];
    return fact ? { siteId: id, feature, value: fact.value, ...sourcedNote(fact) } : [];
  });
  return { site, accessibility, facilities: compileSiteFacilities(id, file), route };
}
