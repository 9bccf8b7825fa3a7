import { checkCover } from './check-cover';
import { checkRoute } from './check-route';
import type { Findings } from './findings';
import type { SiteFolder } from './load';

/**
 * Runs on every site folder, even one whose other files have problems. It reports by YAML path, as in
 * `folder.route?.problem(['points', 3, 'at'], '…')`, or on any other file through `findings`.
 */
export type SiteCheck = (folder: SiteFolder, findings: Findings) => void | Promise<void>;

export const SITE_CHECKS: SiteCheck[] = [checkCover, checkRoute];
