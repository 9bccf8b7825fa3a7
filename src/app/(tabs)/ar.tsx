import { ArScreen } from '@/components/ar/ar-screen';
import { CatalogueGate } from '@/components/shell/catalogue-gate';

export { CrashScreen as ErrorBoundary } from '@/components/shell/dead-ends';

export default function ArRoute() {
  return (
    <CatalogueGate>
      <ArScreen />
    </CatalogueGate>
  );
}
