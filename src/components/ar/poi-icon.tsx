import { YStack } from '@tamagui/stacks';
import { getAccess, isAccessAssumed, isFacility, isWheelchairUsable, type Poi } from '@/lib/nearby';
import { Icon } from '../ui/icon';
import { FACILITY_ICONS, SITE_TYPE_ICONS, TRAVELLER_ICONS, VALUE_LOOKS } from '../ui/symbols';

const ACCESS_ICONS = { yes: TRAVELLER_ICONS.wheelchair, no: VALUE_LOOKS.no.icon, unknown: VALUE_LOOKS.unknown.icon };

/** Among facilities, the accent colour is reserved for those known to be usable with a wheelchair. */
export function getPoiTone(poi: Poi) {
  if (!isFacility(poi)) return 'muted';
  if (poi.accessible === false) return 'bad';
  return isWheelchairUsable(poi) ? 'accent' : 'muted';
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
      {(access !== 'unknown' || isAccessAssumed(poi.kind)) && (
        <YStack
          position="absolute"
          top={-4}
          right={-5}
          padding={2}
          borderRadius="$pill"
          borderWidth={1.5}
          borderColor="$card"
          backgroundColor={`$${tone}`}
        >
          <Icon shape={ACCESS_ICONS[access]} size={12} tone="card" />
        </YStack>
      )}
    </YStack>
  );
}
