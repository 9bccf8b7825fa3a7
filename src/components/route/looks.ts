import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Footprints from 'lucide-react-native/icons/footprints';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Zap from 'lucide-react-native/icons/zap';
import type { ColorName } from '@/lib/palette';
import type { Mobility, Needs } from '@/lib/route/needs';
import type { Grade } from '@/lib/route/slope';
import type { Outcome } from '@/lib/route/verdict';
import type { Mood } from '../ui/badge';
import type { IconShape } from '../ui/icon';
import { VALUE_LOOKS } from '../ui/symbols';

export const MOBILITY_ICONS: Record<Mobility, IconShape> = {
  manual: Accessibility,
  powered: Zap,
  cane: PersonStanding,
  walker: Footprints,
  stroller: Baby,
  own: SlidersHorizontal,
};

export function outcomeLook(outcome: Outcome, needs: Needs | undefined): { icon: IconShape; mood: Mood } {
  if (outcome === 'clear') return VALUE_LOOKS.yes;
  if (outcome === 'noneReported') return VALUE_LOOKS.unknown;
  if (outcome === 'care') return VALUE_LOOKS.partial;
  if (outcome === 'steep') return { icon: TriangleRight, mood: needs ? 'warn' : 'bad' };
  return { icon: TriangleAlert, mood: 'bad' };
}

/** `core` is a line in the card's colour inside the stroke. With the width, it tells grades apart without colour. */
type Stroke = { tone: ColorName; width: number; core?: { width: number; dash?: [number, number] } };

/** In drawing order, so that the steepest lies on top. */
export const STROKES: Record<Grade, Stroke> = {
  unreported: { tone: 'slopeUnknown', width: 4 },
  level: { tone: 'slopeGentle', width: 7 },
  gentle: { tone: 'slopeGentle', width: 7 },
  sloped: { tone: 'slopeModerate', width: 9, core: { width: 4 } },
  moderate: { tone: 'slopeModerate', width: 9, core: { width: 2, dash: [5, 5] } },
  steep: { tone: 'slopeSteep', width: 11, core: { width: 6, dash: [1.5, 5.5] } },
};

export const GRADES = Object.keys(STROKES) as Grade[];
