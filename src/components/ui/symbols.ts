import Accessibility from 'lucide-react-native/icons/accessibility';
import Armchair from 'lucide-react-native/icons/armchair';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Baby from 'lucide-react-native/icons/baby';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Store from 'lucide-react-native/icons/store';
import Toilet from 'lucide-react-native/icons/toilet';
import Trees from 'lucide-react-native/icons/trees';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import X from 'lucide-react-native/icons/x';
import type { FacilityKind, Feature, FeatureValue, SiteType, TravellerType } from '@/lib/vocabulary';
import type { Mood } from './badge';
import type { IconShape } from './icon';

// One icon for each word of the vocabulary. Its label is `t('<table>.<word>')`, as in `t('feature.toilet')`.

export const SITE_TYPE_ICONS: Record<SiteType, IconShape> = {
  nature: Trees,
  beach: Waves,
  trail: Footprints,
  museum: Landmark,
  market: Store,
  park: Flower2,
};

export const TRAVELLER_ICONS: Record<TravellerType, IconShape> = {
  wheelchair: Accessibility,
  visual: Eye,
  hearing: Ear,
  senior: PersonStanding,
  stroller: Baby,
};

export const FEATURE_ICONS: Record<Feature, IconShape> = {
  toilet: Toilet,
  parking: SquareParking,
  rampOrLift: TriangleRight,
  rentalWheelchair: Accessibility,
  brailleOrAudio: AudioLines,
  restArea: Armchair,
};

export const FACILITY_ICONS: Record<FacilityKind, IconShape> = {
  toilet: Toilet,
  parking: SquareParking,
  lift: ArrowUpDown,
  rest: Armchair,
  info: Info,
  charger: PlugZap,
};

export const VALUE_LOOKS: Record<FeatureValue | 'unknown', { icon: IconShape; mood: Mood }> = {
  yes: { icon: Check, mood: 'good' },
  partial: { icon: CircleAlert, mood: 'warn' },
  no: { icon: X, mood: 'bad' },
  unknown: { icon: CircleQuestionMark, mood: 'muted' },
};
