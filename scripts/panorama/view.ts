import type { LightName } from '../art/lights';
import { type Around, readScene } from '../art/scene';
import { readSiteFile } from '../art/site-folders';
import { siteFile } from '../formats/site-file';
import { type Signpost, signpostsFrom } from './facilities';
import { type Horizon, readHorizon } from './horizon';

/** All that a video and its description are made from. */
export interface View {
  light: LightName;
  around: Around;
  horizon?: Horizon;
  signposts: Signpost[];
}

const PLAIN_OUTDOORS: Around = {
  setting: 'open',
  colour: 'grass',
  landmark: 'jeongnang',
  motifs: ['tree', 'stoneWall', 'canola'],
};
const PLAIN_INDOORS: Around = {
  setting: 'gallery',
  colour: 'cream',
  landmark: 'hareubang',
  motifs: ['oreumPhotograph', 'jar'],
};

export const isOutdoors = ({ setting }: Around) => setting === 'open' || setting === 'forest';

export function readViewpoint(siteDir: string) {
  const site = readSiteFile(siteDir, 'site.yaml', siteFile);
  const { light, around = site.setting === 'indoor' ? PLAIN_INDOORS : PLAIN_OUTDOORS } = readScene(siteDir);
  const [lat, lng] = site.position;
  return { position: { lat, lng }, facilities: site.facilities ?? [], light, around };
}

export function readView(siteDir: string): View {
  const { position, facilities, light, around } = readViewpoint(siteDir);
  const signposts = signpostsFrom(position, facilities);
  if (isOutdoors(around)) return { light, around, horizon: readHorizon(siteDir, position), signposts };
  return { light: around.setting === 'aquarium' ? 'underwater' : 'indoors', around, signposts };
}
