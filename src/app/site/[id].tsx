import { SiteScreen } from '@/components/site/site-screen';
import { CatalogueGate } from '@/components/shell/catalogue-gate';

export { CrashScreen as ErrorBoundary } from '@/components/shell/dead-ends';

export default function SiteRoute() {
  return (
    <CatalogueGate>
      <SiteScreen />
    </CatalogueGate>
  );
}
