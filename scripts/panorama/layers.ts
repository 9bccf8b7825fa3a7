import type { Around } from '../art/scene';
import { describeView } from './describe';
import { filmMover } from './movers';
import { aquarium, gallery, market } from './settings/indoors';
import { forest, open } from './settings/outdoors';
import { addSigns } from './signs';
import { emptyFrame, FRAME, layFlat, type Picture, rasterise, wrapAround } from './sphere';
import { createStage, type Setting, STRIP } from './stage';
import type { View } from './view';
import type { Sheet } from '../art/pen';

const SETTINGS: Record<Around['setting'], Setting> = { open, forest, market, gallery, aquarium };
const OVERHEAD_RADIUS = 350;

/** Two still pictures that fill the frame, the small moving ones that go over each, and the same view in words. */
export async function paintLayers(view: View) {
  const { dress, walls } = SETTINGS[view.around.setting];
  const stage = createStage(view);
  dress(stage);

  async function wrap(sheet: Sheet): Promise<Picture> {
    const pixels = emptyFrame();
    wrapAround(pixels, await rasterise(sheet, STRIP.left, STRIP.top, STRIP.width, STRIP.height), walls);
    return { pixels, left: 0, top: 0, ...FRAME };
  }
  const film = (behind: boolean) =>
    Promise.all(
      stage.movers
        .filter(({ behindScenery = false }) => behindScenery === behind)
        .map((mover) => filmMover(mover, stage.light)),
    );

  const [backdrop, scenery, farMovers, nearMovers] = await Promise.all([
    wrap(stage.backdrop),
    wrap(stage.scenery),
    film(true),
    film(false),
  ]);
  const overhead = await rasterise(
    stage.overhead,
    -OVERHEAD_RADIUS,
    -OVERHEAD_RADIUS,
    OVERHEAD_RADIUS * 2,
    OVERHEAD_RADIUS * 2,
  );
  layFlat(scenery.pixels, overhead, 'overhead');
  await addSigns(scenery.pixels, view);

  const drawn = [stage.landmark, ...stage.props].map(({ name }) => name).filter((name) => stage.drawn.has(name));
  return { backdrop, farMovers, scenery, nearMovers, description: describeView(view, drawn) };
}

export type Layers = Awaited<ReturnType<typeof paintLayers>>;
