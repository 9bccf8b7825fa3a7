import type { Facility } from '../../src/lib/catalogue';
import type { FacilityFile, SiteFile } from '../formats/site-file';
import { compileSchedule } from './hours';

const IMPLIED_NAMES = {
  toilet: { en: 'Accessible toilet', ko: '장애인 화장실' },
  parking: { en: 'Accessible parking', ko: '장애인 전용 주차구역' },
};

export function compileFacility(
  id: string,
  siteId: string | null,
  { kind, name, accessible, position: [lat, lng], note, hours, source }: FacilityFile & { position: [number, number] },
): Facility {
  // The wire format has one note, and a condition on the hours must not be lost.
  const noteIn = (language: 'en' | 'ko') =>
    [note?.[language], hours?.note?.[language]].filter(Boolean).join(' ') || undefined;
  return {
    id,
    siteId,
    kind,
    name: name.en,
    lat,
    lng,
    accessible,
    note: noteIn('en'),
    schedule: hours && compileSchedule(hours),
    source,
    ko: { name: name.ko, note: noteIn('ko') },
  };
}

/** An accessible toilet or car park that the site is known to have, though none of its listed ones is known to be it. */
function impliedFacilities({ features, facilities = [] }: SiteFile): FacilityFile[] {
  return (['toilet', 'parking'] as const).flatMap((kind) => {
    const { value, note, sources: [source] = [] } = features[kind] ?? {};
    const listed = facilities.some((facility) => facility.kind === kind && facility.accessible);
    return value === 'yes' && source && !listed
      ? { kind, name: IMPLIED_NAMES[kind], accessible: true, note, source }
      : [];
  });
}

export function compileSiteFacilities(siteId: string, site: SiteFile): Facility[] {
  return [...(site.facilities ?? []), ...impliedFacilities(site)].map((facility, index) => ({
    // No curator's id has two hyphens in a row, so these never clash with a public facility's.
    ...compileFacility(`${siteId}--${index + 1}`, siteId, {
      ...facility,
      position: facility.position ?? site.position,
    }),
    approximate: facility.position ? undefined : true,
  }));
}
