import { announce } from './announcer';
import { createApi, type Api } from './api';
import { createCatalogueCopy } from './catalogue-copy';
import type { CatalogueCopy } from './catalogue-copy/types';
import { createGuidingServices, type GuidingServices } from './guiding';
import { createLinks, type Links } from './links';
import { createListeningServices, type ListeningServices } from './listening';
import { createPositionService } from './position';
import type { PositionService } from './position/types';
import { createSensingServices, type SensingServices } from './sensing';
import { createSharingServices, type SharingServices } from './sharing';
import { createStorage, type Storage } from './storage';
import { createWatchingServices, type WatchingServices } from './watching';

/** Everything that reaches outside the app. An entry point hands these to `<Root>`. */
export type Services = {
  api: Api;
  catalogueCopy: CatalogueCopy;
  storage: Storage;
  position: PositionService;
  links: Links;
  announce(message: string): void;
  mapToken: string | undefined;
} & ListeningServices &
  SensingServices &
  WatchingServices &
  GuidingServices &
  SharingServices;

export function createServices(): Services {
  return {
    api: createApi(process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin),
    catalogueCopy: createCatalogueCopy(),
    storage: createStorage(),
    position: createPositionService(),
    links: createLinks(),
    announce,
    mapToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    ...createListeningServices(),
    ...createSensingServices(),
    ...createWatchingServices(),
    ...createGuidingServices(),
    ...createSharingServices(),
  };
}
