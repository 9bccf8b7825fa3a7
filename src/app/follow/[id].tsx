import { FollowScreen } from '@/components/route/follow/follow-screen';
import { CatalogueGate } from '@/components/shell/catalogue-gate';

export { CrashScreen as ErrorBoundary } from '@/components/shell/dead-ends';

export default function FollowRoute() {
  return (
    <CatalogueGate>
      <FollowScreen />
    </CatalogueGate>
  );
}
