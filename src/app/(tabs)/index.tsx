import { MapScreen } from '@/components/map/map-screen';
import { CatalogueGate } from '@/components/shell/catalogue-gate';

export { CrashScreen as ErrorBoundary } from '@/components/shell/dead-ends';

export default function MapRoute() {
  return (
    <CatalogueGate>
      <MapScreen />
    </CatalogueGate>
  );
}
