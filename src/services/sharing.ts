import { clearShownPictures } from './picture-cache';
import { shareText } from './share';
import type { ShareText } from './share/types';

export type SharingServices = { shareText: ShareText; clearShownPictures(): Promise<unknown> };

export const createSharingServices = (): SharingServices => ({ shareText, clearShownPictures });
