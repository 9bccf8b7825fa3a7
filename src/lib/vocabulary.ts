/** The closed word lists that the content, the wire format and the screens share. */

export const LANGUAGES = ['en', 'ko'] as const;
export const SITE_TYPES = ['nature', 'beach', 'trail', 'museum', 'market', 'park'] as const;
export const TRAVELLER_TYPES = ['wheelchair', 'visual', 'hearing', 'senior', 'stroller'] as const;
export const FEATURES = ['toilet', 'parking', 'rampOrLift', 'rentalWheelchair', 'brailleOrAudio', 'restArea'] as const;
export const FEATURE_VALUES = ['yes', 'partial', 'no'] as const;
export const FACILITY_KINDS = ['toilet', 'parking', 'lift', 'rest', 'info', 'charger'] as const;
export const MAIN_OBSTACLES = [
  'stairs',
  'steep',
  'sand',
  'surface',
  'lip',
  'narrow',
  'traffic',
  'boat',
  'restricted',
] as const;
export const ROUTE_OBSTACLES = ['steps', 'lip', 'narrow', 'crossSlope', 'rough', 'traffic'] as const;
export const SURFACES = [
  'asphalt',
  'concrete',
  'paved',
  'brick',
  'deck',
  'rubber',
  'indoor',
  'flagstone',
  'mat',
  'earth',
  'grass',
  'gravel',
  'cobble',
  'sand',
] as const;
/** `public` is any Korean public holiday; the others are single days of the two lunar festivals. */
export const HOLIDAYS = [
  'public',
  'seollalEve',
  'seollal',
  'seollalNext',
  'chuseokEve',
  'chuseok',
  'chuseokNext',
] as const;
/** What the barrier-free badge warns of, worst first. */
export const CAUTIONS = ['steps', 'boat', 'steep', 'lips', 'rough', 'narrow', 'sloped', 'partOnly'] as const;
export const SUIT_QUALIFIERS = ['companion', 'partOnly', 'outdoorOnly', 'indoorOnly', 'steep', 'unsurveyed'] as const;
export const SUIT_REASONS = [
  'recommended',
  'stepFree',
  'toilet',
  'restArea',
  'rentalWheelchair',
  'brailleOrAudio',
  'visualSupport',
  'hearingAids',
  'noSoundNeeded',
  'infantSupport',
] as const;

export type Language = (typeof LANGUAGES)[number];
export type SiteType = (typeof SITE_TYPES)[number];
export type TravellerType = (typeof TRAVELLER_TYPES)[number];
export type Feature = (typeof FEATURES)[number];
export type FeatureValue = (typeof FEATURE_VALUES)[number];
export type FacilityKind = (typeof FACILITY_KINDS)[number];
export type MainObstacle = (typeof MAIN_OBSTACLES)[number];
export type RouteObstacleKind = (typeof ROUTE_OBSTACLES)[number];
export type Surface = (typeof SURFACES)[number];
export type Holiday = (typeof HOLIDAYS)[number];
export type Caution = (typeof CAUTIONS)[number];
export type SuitQualifier = (typeof SUIT_QUALIFIERS)[number];
export type SuitReason = (typeof SUIT_REASONS)[number];
