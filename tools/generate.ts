import { bundlePanoramaPage } from './panorama-page';
import { listLicences } from './licences';

/** Writes src/generated/, which the app imports and git does not hold. */
export async function generate(): Promise<void> {
  await Promise.all([bundlePanoramaPage(), listLicences()]);
}

if (require.main === module) void generate();
