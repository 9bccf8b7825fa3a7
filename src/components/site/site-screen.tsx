import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useText } from '@/hooks/use-text';
import { useGuide } from '@/store/use-catalogue';
import { Page, ScrollBody } from '../shell/screen';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { SITE_TABS } from './open-site';
import { SitePage } from './site-page';

export function SiteScreen() {
  const { t } = useText();
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const site = useGuide().site(params.id);
  const tab = SITE_TABS.find((known) => known === params.tab) ?? 'info';

  if (site) return <SitePage key={site.id} site={site} tab={tab} onTab={(next) => router.setParams({ tab: next })} />;
  return (
    <Page title={t('app.name')}>
      <ScrollBody>
        <EmptyState icon={MapPinOff} title={t('site.unlisted')} message={t('site.unlistedHint')}>
          <Button label={t('common.exploreSites')} onPress={() => router.dismissTo('/explore')} />
        </EmptyState>
      </ScrollBody>
    </Page>
  );
}
