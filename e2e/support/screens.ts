import { createTranslator } from '../../src/services/translator';
import { storeEarlier } from './app';
import { expect, HALLASAN, SEOPJIKOJI, SEOUL } from './fixtures';
import { pointCamera } from './orientation';

const SITE = '/site/seopjikoji';
/** In Jeju City, with facilities around but too far from any site to trigger the arrival prompt. */
const CITY_HALL = { latitude: 33.4996, longitude: 126.5312 };

const createFavourite = (siteId) => [`favourite.${siteId}`, { siteId, name: siteId, savedAt: '2027-01-01T00:00:00Z' }];
const TRIP = {
  'needs.mobility': 'manual',
  ...Object.fromEntries(['seopjikoji', 'national-museum', 'delisted-site'].map(createFavourite)),
};

/**
 * Every screen, sheet and state. `press` lists the translation keys of the controls that lead there, and `expected` is
 * the key of a text or label that then shows. `blocked` is a URL pattern whose requests fail.
 */
export const SCREENS = {
  Map: { url: '/', expected: 'map.cluster' },
  'Map, location denied': { url: '/', denied: 'geolocation', expected: 'location.off' },
  'Map, location request': { url: '/', press: ['map.locate'], expected: 'location.allow' },
  'Map, pin card': { url: SITE, storage: TRIP, press: ['common.showOnMap'], expected: 'common.close' },
  'Map, arrival prompt': { url: '/', position: SEOPJIKOJI, expected: 'arrival.dismiss' },
  'Map, first launch offline': { url: '/', blocked: '**/catalogue.json', expected: 'catalogue.connectOnce' },
  'Nearest toilet sheet': {
    url: '/',
    position: CITY_HALL,
    press: ['nearest.title.toilet'],
    expected: 'nearest.distanceHint',
  },
  'My needs sheet': { url: '/settings', press: ['needs.title', 'needs.mobility.own'], expected: 'needs.wheels' },
  Explore: { url: '/explore', storage: TRIP, expected: 'explore.narration' },
  'Explore, no matches': { url: '/explore', storage: { 'filters.query': 'zzz' }, expected: 'explore.clearFilters' },
  'Filter sheet': { url: '/explore', press: ['filters.title'], expected: 'filters.apply' },
  'Voice search sheet': { url: '/explore', granted: 'microphone', press: ['voice.start'], expected: 'voice.retry' },
  'Site, Info': { url: SITE, expected: 'hours.title' },
  'Site, Accessibility': { url: `${SITE}?tab=accessibility`, expected: 'access.thingsChange' },
  'Site, not listed': { url: '/site/delisted-site', expected: 'site.unlisted' },
  'Driver sheet': { url: SITE, press: ['site.showDriver'], expected: 'common.close' },
  'Site, Media': { url: `${SITE}?tab=media`, press: ['narration.moreSpeeds'], expected: 'narration.showAll' },
  'Site, narration offline': {
    url: `${SITE}?tab=media`,
    blocked: '**/media-url?*',
    press: ['narration.play'],
    expected: 'narration.unavailable',
  },
  'Mini-player': { url: `${SITE}?tab=media`, press: ['narration.play', 'common.back'], expected: 'narration.close' },
  '360° player': { url: `${SITE}?tab=media`, press: ['video.panorama'], expected: 'video.facing.n' },
  'Docent video player': { url: `${SITE}?tab=media`, press: ['video.docent', 'video.pause'], expected: 'video.play' },
  'Video offline': {
    url: `${SITE}?tab=media`,
    blocked: '**/media-url?*',
    press: ['video.docent'],
    expected: 'video.error.unavailable',
  },
  'Site, Route': { url: `${SITE}?tab=route`, storage: TRIP, expected: 'route.segments' },
  'Site, no route': { url: '/site/olle-8?tab=route', expected: 'route.none' },
  'Full-screen route map': { url: `${SITE}?tab=route`, press: ['route.map.open'], expected: 'route.map.fitRoute' },
  'Follow route': { url: '/follow/seopjikoji', position: SEOPJIKOJI, expected: 'follow.pause' },
  'Follow route, no location': { url: '/follow/seopjikoji', expected: 'follow.status.noPermission.title' },
  'AR, location request': { url: '/ar', expected: 'ar.requestLocation' },
  'AR, location denied': { url: '/ar', denied: 'geolocation', expected: 'ar.locationOff' },
  'AR, off the island': { url: '/ar', position: SEOUL, expected: 'ar.offIsland.title' },
  'AR, camera request': { url: '/ar', position: CITY_HALL, expected: 'ar.camera.allow' },
  'AR, camera denied': { url: '/ar', position: CITY_HALL, denied: 'camera', expected: 'ar.camera.off' },
  'AR, camera': { url: '/ar', position: CITY_HALL, granted: 'camera', heading: 0, expected: 'feature.toilet' },
  'AR, nothing near': { url: '/ar', position: HALLASAN, granted: 'camera', heading: 0, expected: 'ar.empty' },
  Nearby: { url: '/ar', position: CITY_HALL, storage: { 'ar.view': 'list' }, expected: 'nearby.groups.toilet' },
  'Facility sheet': {
    url: '/ar',
    position: CITY_HALL,
    storage: { 'ar.view': 'list' },
    press: ['feature.toilet'],
    expected: 'common.showOnMap',
  },
  'Saved, empty': { url: '/saved', expected: 'saved.empty' },
  Saved: { url: '/saved', storage: TRIP, expected: 'download.idle.saved' },
  'Saved, Undo': { url: '/saved', storage: TRIP, press: ['favourite.remove'], expected: 'favourite.undo' },
  'Calendar sheet': { url: '/saved', storage: TRIP, press: ['trip.pickDay'], expected: 'trip.monthAfter' },
  'Shared plan sheet': { url: '/saved?plan=seopjikoji,olle-8', expected: 'share.received' },
  Settings: { url: '/settings', expected: 'settings.clear' },
  About: { url: '/about', expected: 'about.madeHow' },
  Licences: { url: '/licences', expected: 'about.licencesIntro' },
  'Unknown address': { url: '/nowhere', expected: 'errors.notFound' },
};

/** Matches the translation of `key`, whatever its placeholders are filled with. */
function createPattern(language, key) {
  const template = createTranslator(language).getResource(language, 'translation', key);
  return new RegExp(template.replace(/[.*+?()[\]]/g, '\\$&').replace(/{{\w+}}/g, '.+'));
}

export const getControl = (page, key, language = 'en') =>
  page
    .getByLabel(createPattern(language, key))
    .and(page.locator('button, [role=radio]'))
    .filter({ visible: true })
    .first();

/** Unlike Playwright's grantPermissions, this leaves the other permissions unasked. */
async function setPermission(page, name, setting) {
  const devtools = await page.context().newCDPSession(page);
  const { browserContextId } = (await devtools.send('Target.getTargetInfo')).targetInfo;
  await devtools.send('Browser.setPermission', { permission: { name }, setting, browserContextId });
}

/** Loads the URL of `screen` under its conditions, without pressing its controls. */
export async function loadScreen(page, screen, settings = {}) {
  const storedSettings = Object.entries(settings).map(([name, value]) => [`settings.${name}`, value]);
  await storeEarlier(page, { ...screen.storage, ...Object.fromEntries(storedSettings) });
  if (screen.position) {
    await page.context().setGeolocation(screen.position);
    await setPermission(page, 'geolocation', 'granted');
  }
  if (screen.granted) await setPermission(page, screen.granted, 'granted');
  if (screen.denied) await setPermission(page, screen.denied, 'denied');
  if (screen.blocked) await page.route(screen.blocked, (route) => route.abort());
  await page.goto(screen.url);
  if (screen.heading !== undefined) await pointCamera(page, screen.heading);
}

export async function openScreen(page, screen, settings = {}) {
  const { language = 'en' } = settings;
  await loadScreen(page, screen, settings);
  for (const key of screen.press ?? []) await getControl(page, key, language).click();
  const pattern = createPattern(language, screen.expected);
  await expect(page.getByText(pattern).or(page.getByLabel(pattern)).filter({ visible: true }).first()).toBeVisible();
}
