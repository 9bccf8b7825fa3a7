import Info from 'lucide-react-native/icons/info';
import { useText } from '@/hooks/use-text';
import type { LatLng } from '@/lib/geo';
import { isNearSeogwipo } from '@/lib/nearby';
import type { FacilityKind } from '@/lib/vocabulary';
import { Callout } from '../ui/callout';
import { Text } from '../ui/text';

/** Renders only where the catalogue's list of `kind` is known to be incomplete around `position`. */
export function CoverageNotice({ kind, position }: { kind: FacilityKind; position: LatLng }) {
  const { t } = useText();
  const isIncomplete = kind === 'parking' || (kind === 'toilet' && isNearSeogwipo(position));
  if (!isIncomplete) return null;
  return (
    <Callout icon={Info} mood="accent" title={t(`nearest.coverage.${kind}.title`)}>
      <Text variant="small">{t(`nearest.coverage.${kind}.reason`)}</Text>
    </Callout>
  );
}
