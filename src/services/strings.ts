import coreEn from '@/locales/core/en.json';
import coreKo from '@/locales/core/ko.json';
import narrationEn from '@/locales/narration/en.json';
import narrationKo from '@/locales/narration/ko.json';
import routeEn from '@/locales/route/en.json';
import routeKo from '@/locales/route/ko.json';
import mediaEn from '@/locales/media/en.json';
import mediaKo from '@/locales/media/ko.json';
import arEn from '@/locales/ar/en.json';
import arKo from '@/locales/ar/ko.json';
import settingsEn from '@/locales/settings/en.json';
import settingsKo from '@/locales/settings/ko.json';

export const en = { ...coreEn, ...narrationEn, ...routeEn, ...mediaEn, ...arEn, ...settingsEn };
export const ko = { ...coreKo, ...narrationKo, ...routeKo, ...mediaKo, ...arKo, ...settingsKo };
