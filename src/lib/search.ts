import { disassemble, getChoseong } from 'es-hangul';
import type { Site } from './catalogue';
import { oncePer } from './memo';

const SEPARATORS = /[\s!-/:-@[-`{-~\u00b7\u200b-\u2027\u2212\u3001\u3002\u318d\uff01\uff0e\uff1f]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const HANGUL = /[ㄱ-ㅣ가-힣]/;

const squeeze = (text: string) => text.normalize('NFC').replace(SEPARATORS, '');
const fold = (text: string) => squeeze(squeeze(text).normalize('NFKD').replace(ACCENTS, '')).toLowerCase();

// A line break joins the languages: no folded query holds one, so no match spans them.
const namesOf = oncePer((site: Site) => `${fold(site.name)}\n${fold(site.ko?.name ?? '')}`);
const descriptionsOf = oncePer((site: Site) => `${fold(site.description)}\n${fold(site.ko?.description ?? '')}`);
const lettersOf = oncePer((site: Site) => {
  const name = squeeze(site.ko?.name ?? site.name);
  return `${getChoseong(name)}\n${disassemble(name)}`;
});

/** The sites that match, in the order given, except that those found by name come first. */
export function searchSites(sites: Site[], query: string): Site[] {
  const wanted = fold(query);
  if (!wanted) return sites;
  // Single letters find initial consonants, and names whose last syllable is still being typed.
  const letters = HANGUL.test(squeeze(query)) && disassemble(squeeze(query));
  const byName: Site[] = [];
  const byDescription: Site[] = [];
  for (const site of sites) {
    if (namesOf(site).includes(wanted) || (letters && lettersOf(site).includes(letters))) byName.push(site);
    else if (descriptionsOf(site).includes(wanted)) byDescription.push(site);
  }
  return [...byName, ...byDescription];
}
