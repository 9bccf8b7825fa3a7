import { ScrollView } from 'react-native';
import { useBackButton } from '@/hooks/use-back-button';
import { useFocusOnShow } from '@/hooks/use-focus-on-show';
import type { Facility, Site } from '@/lib/catalogue';
import { useGuide } from '@/store/use-catalogue';
import { useMapFocus } from '@/store/use-map-focus';
import { RADIUS, SHADOW } from '@/tamagui.config';
import { FacilityCard } from '../ar/facility-card';
import { FloatingColumn } from '../shell/dock';
import { SitePreview } from './site-preview';
import { useText } from '@/hooks/use-text';

export function useSelectedPlace(): Site | Facility | undefined {
  const guide = useGuide();
  const selection = useMapFocus((state) => state.selection);
  if (!selection) return undefined;
  return selection.kind === 'site' ? guide.site(selection.id) : guide.facilities.find(({ id }) => id === selection.id);
}

function PlaceCard({ place }: { place: Site | Facility }) {
  const { local } = useText();
  const focus = useMapFocus((state) => state.focus);
  const frame = useFocusOnShow(local(place, 'name'));
  const close = () => focus({ selection: null });
  useBackButton(close);
  return (
    <FloatingColumn ref={frame} flexShrink={1}>
      <ScrollView bounces={false} style={{ flexGrow: 0, borderRadius: RADIUS.panel, boxShadow: SHADOW.floating }}>
        {'kind' in place ? (
          <FacilityCard facility={place} onClose={close} />
        ) : (
          <SitePreview site={place} onClose={close} />
        )}
      </ScrollView>
    </FloatingColumn>
  );
}

export function SelectionCard() {
  const place = useSelectedPlace();
  return place && <PlaceCard key={place.id} place={place} />;
}
