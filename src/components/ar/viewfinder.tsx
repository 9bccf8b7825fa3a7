import { YStack } from '@tamagui/stacks';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCompassUpdates } from '@/hooks/use-compass-updates';
import { useBackButton } from '@/hooks/use-back-button';
import { useFocusOnShow } from '@/hooks/use-focus-on-show';
import { useText } from '@/hooks/use-text';
import type { Facility } from '@/lib/catalogue';
import type { LatLng } from '@/lib/geo';
import { getPoiKey, isFacility, selectLabelTargets, type LocatedPoi, type Poi } from '@/lib/nearby';
import { useServices } from '@/services/context';
import { useArView } from '@/store/use-ar-view';
import { useGuide } from '@/store/use-catalogue';
import { useCompass } from '@/store/use-compass';
import { useDock } from '@/store/use-dock';
import { RADIUS, SHADOW } from '@/tamagui.config';
import { FloatingColumn } from '../shell/dock';
import { openSite } from '../site/open-site';
import { Glass } from '../ui/glass';
import { FacilityCard } from './facility-card';
import { LabelOverlay } from './label-overlay';
import { NearbyEmptyState } from './nearby-empty-state';
import { PoiLabel } from './poi-label';
import { AccuracyWarnings, NoCompassNotice } from './sensor-warnings';
import { ViewSwitch } from './view-switch';

const LABEL_REFRESH_INTERVAL_MS = 1000;
// A browser scrolls an `overflow: hidden` box when a partly visible label receives focus.
const CLIP_STYLE = Platform.OS === 'web' ? ({ overflow: 'clip' } as const) : ({ overflow: 'hidden' } as const);

function useSampledValue<T>(value: T, intervalMs: number): T {
  const [sample, setSample] = useState(value);
  const takeSample = useEffectEvent(() => setSample(value));
  useEffect(() => {
    const timer = setInterval(() => takeSample(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return sample;
}

/** Without a compass, labels cannot be aligned with the preview, so each states its direction instead. */
function LabelList({ targets, onSelect }: { targets: LocatedPoi[]; onSelect(poi: Poi): void }) {
  return (
    <ScrollView style={{ borderRadius: RADIUS.panel }}>
      <FloatingColumn>
        <NoCompassNotice />
        {targets.map((target) => (
          <PoiLabel key={getPoiKey(target.poi)} target={target} showDirection onPress={() => onSelect(target.poi)} />
        ))}
      </FloatingColumn>
    </ScrollView>
  );
}

function FacilityPopover({ facility, onClose }: { facility: Facility; onClose(): void }) {
  const { local } = useText();
  const containerRef = useFocusOnShow(local(facility, 'name'));
  useBackButton(onClose);
  return (
    <FloatingColumn ref={containerRef} position="absolute" bottom={0} maxHeight="100%">
      <ScrollView bounces={false} style={{ borderRadius: RADIUS.panel, boxShadow: SHADOW.floating }}>
        <FacilityCard facility={facility} onClose={onClose} />
      </ScrollView>
    </FloatingColumn>
  );
}

/** The camera and the compass run only while this is mounted. */
export function Viewfinder({ position, onCameraError }: { position: LatLng; onCameraError(): void }) {
  const { Picture: CameraPreview } = useServices().camera;
  const insets = useSafeAreaInsets();
  const dockHeight = useDock((state) => state.height);
  const updateArView = useArView((state) => state.update);
  const hasCompass = useCompass(({ accuracy }) => accuracy !== 'none');
  const [selectedFacility, setSelectedFacility] = useState<Facility>();
  const origin = useSampledValue(position, LABEL_REFRESH_INTERVAL_MS);
  const targets = selectLabelTargets(useGuide(), origin);
  const selectPoi = (poi: Poi) => (isFacility(poi) ? setSelectedFacility(poi) : openSite(poi.id));
  useCompassUpdates();

  return (
    <YStack flex={1} style={CLIP_STYLE} backgroundColor="$inverse">
      <YStack aria-hidden position="absolute" inset={0}>
        <CameraPreview onError={onCameraError} />
      </YStack>
      <YStack height={insets.top} backgroundColor="$glass" />
      <YStack
        flex={1}
        gap={10}
        marginTop={12}
        marginBottom={dockHeight + 10}
        marginLeft={insets.left + 12}
        marginRight={insets.right + 12}
        pointerEvents="box-none"
      >
        <FloatingColumn>
          <Glass alignSelf="center" width={280} maxWidth="100%">
            <ViewSwitch />
          </Glass>
          <AccuracyWarnings />
        </FloatingColumn>
        {targets.length === 0 ? (
          <ScrollView style={{ flexGrow: 0, marginTop: 'auto' }}>
            <FloatingColumn>
              <NearbyEmptyState position={origin} />
            </FloatingColumn>
          </ScrollView>
        ) : hasCompass ? (
          <LabelOverlay targets={targets} onSelect={selectPoi} onShowList={() => updateArView({ view: 'list' })} />
        ) : (
          <LabelList targets={targets} onSelect={selectPoi} />
        )}
        {selectedFacility && (
          <FacilityPopover
            key={selectedFacility.id}
            facility={selectedFacility}
            onClose={() => setSelectedFacility(undefined)}
          />
        )}
      </YStack>
    </YStack>
  );
}
