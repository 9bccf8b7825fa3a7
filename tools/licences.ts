import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

type Package = { name: string; version: string; license?: string; dependencies?: Record<string, string> };

/** Linked into the app whether or not our source imports them. */
const PLATFORM = /^(@expo\/|expo|react)/;
/** What Expo and React Native depend on only to build and debug an app. */
const BUILD_TOOLS = [
  /babel|jest|^@types\/|^@testing-library\/|^metro-(?!runtime)|^hermes-|^(expo-dev-client|expo-modules-autolinking)$/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro$|metro-config|plist|prebuild|spawn)/,
  /^@react-native\/(codegen|community-cli|gradle)/,
  /^(commander|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

const readPackage = (folder: string): Package => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

/** The server's and the curators' libraries share package.json, and are no part of the app. */
function listAppDependencies(): string[] {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(join('src', file), 'utf8'))
    .join('\n');
  const imported = new Set(source.match(/(?<=from '|import '|import\(')(@[\w.-]+\/)?[\w.-]+/g));
  return Object.keys(readPackage('.').dependencies ?? {}).filter((name) => imported.has(name) || PLATFORM.test(name));
}

function collect(names: string[], from: string, found = new Map<string, Package>()) {
  const lookIn = createRequire(resolve(from, 'package.json')).resolve.paths('package') ?? [];
  for (const name of names.filter((name) => !BUILD_TOOLS.some((tool) => tool.test(name)))) {
    const folder = lookIn.map((modules) => join(modules, name)).find(existsSync);
    if (!folder || found.has(folder)) continue;
    const details = readPackage(folder);
    collect(Object.keys(details.dependencies ?? {}), folder, found.set(folder, details));
  }
  return found;
}

function licenceText(folder: string): string {
  const noticesIn = (place: string) =>
    (existsSync(place) ? readdirSync(place, { withFileTypes: true }) : [])
      .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
      .map(({ name }) => readFileSync(join(place, name), 'utf8').trim())
      .join('\n\n');
  // Pretendard keeps its licence beside the fonts. Lines are joined, to wrap at a phone's width instead.
  return (noticesIn(folder) || noticesIn(join(folder, 'dist')))
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

/** Lists what ships in the app. Many packages share a licence text, so each holds an index into `texts`. */
export async function listLicences(): Promise<void> {
  const found = [...collect(listAppDependencies(), '.')].map(([folder, { name, version, license = '' }]) => ({
    name,
    version,
    licence: license,
    text: licenceText(folder),
  }));
  const texts = [...new Set(found.map(({ text }) => text))];
  const libraries = [...new Map(found.map((library) => [`${library.name}@${library.version}`, library])).values()]
    .sort((a, b) => a.name.localeCompare(b.name, 'en', { ignorePunctuation: true }))
    .map((library) => ({ ...library, text: texts.indexOf(library.text) }));
  mkdirSync('src/generated', { recursive: true });
  await writeFileAtomic('src/generated/licences.json', JSON.stringify({ libraries, texts }));
}
