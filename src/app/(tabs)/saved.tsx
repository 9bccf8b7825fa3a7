import { SavedScreen } from '@/components/saved/saved-screen';
import { CatalogueGate } from '@/components/shell/catalogue-gate';

export { CrashScreen as ErrorBoundary } from '@/components/shell/dead-ends';

export default function SavedRoute() {
  return (
    <CatalogueGate>
      <SavedScreen />
    </CatalogueGate>
  );
}
