import { YStack } from '@tamagui/stacks';
import { getAccess, isAccessAssumed, isFacility, isWheelchairUsable, type Poi } from '@/lib/nearby';
import { Icon } from '../ui/icon';
import { FACILITY_ICONS, SITE_TYPE_ICONS, TRAVELLER_ICONS, VALUE_LOOKS } from '../ui/symbols';

const ACCESS_BADGES = {
  yes: { shape: TRAVELLER_ICONS.wheelchair, size: 12, tone: 'card', fill: '$accent' },
  no: { shape: VALUE_LOOKS.no.icon, size: 12, tone: 'card', fill: '$bad' },
  // This icon includes its own circle.
  unknown: { shape: VALUE_LOOKS.unknown.icon, size: 16, tone: 'ink', fill: '$card' },
} as const;
const BADGE_SIZE = 16;

/** Among facilities, the accent colour is reserved for those known to be usable with a wheelchair. */
export function getPoiTone(poi: Poi) {
  if (!isFacility(poi)) return 'muted';
  if (poi.accessible === false) return 'bad';
  return isWheelchairUsable(poi) ? 'accent' : 'muted';
}

function AccessBadge({ access }: { access: keyof typeof ACCESS_BADGES }) {
  const { fill, ...icon } = ACCESS_BADGES[access];
  return (
    <YStack
      position="absolute"
      top={-4}
      right={-5}
      padding={(BADGE_SIZE - icon.size) / 2}
      borderRadius="$pill"
      borderWidth={1.5}
      borderColor="$card"
      backgroundColor={fill}
    >
      <Icon {...icon} />
    </YStack>
  );
}

/** A POI's icon on a disc. A facility's corner badge shows its access, so that colour is not the only cue. */
export function PoiIcon({ poi, small }: { poi: Poi; small?: boolean }) {
  const [padding, size] = small ? [6, 17] : [9, 20];
  if (!isFacility(poi)) {
    return (
      <YStack padding={padding} borderRadius="$pill" backgroundColor="$accent">
        <Icon shape={SITE_TYPE_ICONS[poi.type]} size={size} tone="onAccent" />
      </YStack>
    );
  }

  const tone = getPoiTone(poi);
  const access = getAccess(poi);
  return (
    <YStack padding={padding} borderRadius="$pill" backgroundColor={`$${tone}Tint`}>
      <Icon shape={FACILITY_ICONS[poi.kind]} size={size} tone={tone} />
      {(access !== 'unknown' || isAccessAssumed(poi.kind)) && <AccessBadge access={access} />}
    </YStack>
  );
}
