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

// The map stretches a tag to fit a slope's figure, about twice as wide as high, which makes these corners round.
const TAGS = { gentle: PALETTES.light.good, moderate: PALETTES.light.slopeModerate, steep: PALETTES.light.slopeSteep };

for (const [band, colour] of Object.entries(TAGS)) {
  const svg = `<svg width="60" height="60"><rect width="60" height="60" rx="14" ry="30" fill="${colour}"/></svg>`;
  void sharp(Buffer.from(svg)).png().toFile(`assets/map/${band}.png`);
}
