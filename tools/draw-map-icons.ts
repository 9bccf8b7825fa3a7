import * as lucide from 'lucide-static';
import sharp from 'sharp';
import { PALETTES } from '../src/lib/palette';

// Map layers take bitmaps. Each sits on a white disc in every theme, so one dark colour serves them all.
const ICONS = {
  nature: lucide.Trees,
  beach: lucide.WavesHorizontal,
  trail: lucide.Footprints,
  museum: lucide.Landmark,
  market: lucide.Store,
  park: lucide.Flower2,
  toilet: lucide.Toilet,
  parking: lucide.SquareParking,
  lift: lucide.ArrowUpDown,
  rest: lucide.Armchair,
  info: lucide.Info,
  charger: lucide.PlugZap,
  accessible: lucide.Accessibility,
  warning: lucide.TriangleAlert,
};
const COLOURS: Record<string, string> = { accessible: PALETTES.light.onAccent, warning: PALETTES.light.bad };

for (const [name, svg] of Object.entries(ICONS)) {
  const coloured = svg.replace('currentColor', COLOURS[name] ?? PALETTES.lightContrast.accent);
  void sharp(Buffer.from(coloured), { density: 180 }).png().toFile(`assets/map/${name}.png`);
}
