import sharp from 'sharp';
import type { Sheet } from '../art/pen';
import type { Around } from '../art/scene';
import { describeView } from './describe';
import type { Horizon } from './horizon';
import { aquarium, gallery, market } from './settings/indoors';
import { forest, open } from './settings/outdoors';
import { addSigns } from './signs';
import { summitAt } from './skyline';
import {
  emptyFrame,
  FRAME,
  getOpacity,
  layFlat,
  type Picture,
  projectToFrame,
  rasteriseSheet,
  wrapAround,
} from './sphere';
import { maskSprite, renderSprite } from './sprites';
import { createStage, type Setting, STRIP } from './stage';
import type { View } from './view';

const SETTINGS: Record<Around['setting'], Setting> = { open, forest, market, gallery, aquarium };
const OVERHEAD_SIZE = 704;

async function projectStrip(sheet: Sheet, wallCount?: number): Promise<Buffer> {
  const frame = emptyFrame();
  wrapAround(frame, await rasteriseSheet(sheet, STRIP.left, STRIP.top, STRIP.width, STRIP.height), wallCount);
  return frame;
}

/** The label of a summit behind a motif would seem to name that motif. */
function omitOccludedSights(horizon: Horizon, scenery: Buffer): Horizon {
  const sights = horizon.sights.filter(({ bearing }) => {
    const { column, row } = projectToFrame(bearing, summitAt(horizon, bearing));
    return getOpacity(scenery, column, row) < 0.5;
  });
  return { ...horizon, sights };
}

async function flattenFrames(background: Buffer, overlays: Buffer[]): Promise<Picture> {
  const raw = { ...FRAME, channels: 4 } as const;
  const pixels = await sharp(background, { raw })
    .composite(overlays.map((input) => ({ input, raw })))
    .raw()
    .toBuffer();
  return { pixels, left: 0, top: 0, ...FRAME };
}

/** One still that fills the frame, the animated sprites that go over it, and the same view in words. */
export async function paintLayers(view: View) {
  const { dress, walls } = SETTINGS[view.around.setting];
  const stage = createStage(view);
  dress(stage);

  const [backdrop, scenery, overhead] = await Promise.all([
    projectStrip(stage.backdrop, walls),
    projectStrip(stage.scenery, walls),
    rasteriseSheet(stage.overhead, -OVERHEAD_SIZE / 2, -OVERHEAD_SIZE / 2, OVERHEAD_SIZE, OVERHEAD_SIZE),
  ]);
  layFlat(scenery, overhead, 'overhead');
  const signs = emptyFrame();
  await addSigns(signs, { ...view, horizon: view.horizon && omitOccludedSights(view.horizon, scenery) });

  const sprites = await Promise.all(
    stage.movers.map(async (mover) => {
      const sprite = await renderSprite(mover, stage.light);
      if (mover.behindScenery) maskSprite(sprite, scenery);
      maskSprite(sprite, signs);
      return sprite;
    }),
  );
  const drawn = [stage.landmark, ...stage.props].map(({ name }) => name).filter((name) => stage.drawn.has(name));
  return { still: await flattenFrames(backdrop, [scenery, signs]), sprites, description: describeView(view, drawn) };
}

export type Layers = Awaited<ReturnType<typeof paintLayers>>;
