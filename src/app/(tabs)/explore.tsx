import { ExploreScreen } from '@/components/explore/explore-screen';
import { CatalogueGate } from '@/components/shell/catalogue-gate';

export { CrashScreen as ErrorBoundary } from '@/components/shell/dead-ends';

export default function ExploreRoute() {
  return (
    <CatalogueGate>
      <ExploreScreen />
    </CatalogueGate>
  );
}
