import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useText } from '@/hooks/use-text';
import { useCatalogue } from '@/store/use-catalogue';
import { MyNeedsRow } from '../route/my-needs-row';
import { DownloadRow } from '../saved/download-row';
import { Page, ScrollBody } from '../shell/screen';
import { RowCard, Section } from '../ui/card';
import { LinkRow } from '../ui/row';
import { CacheRow } from './cache-row';
import { CatalogueRow } from './catalogue-row';
import { DisplaySection } from './display-section';
import { PermissionsSection } from './permissions-section';

export function SettingsScreen() {
  const { t } = useText();
  const sites = useCatalogue((state) => state.guide?.sites);
  return (
    <Page title={t('common.settings')}>
      <ScrollBody>
        <DisplaySection />
        <Section title={t('settings.travel')}>
          <RowCard>
            <MyNeedsRow />
          </RowCard>
        </Section>
        <Section title={t('settings.storage')}>
          {sites && (
            <RowCard>
              <DownloadRow scope="island" sites={sites} />
            </RowCard>
          )}
          <RowCard>
            <CacheRow />
            <CatalogueRow />
          </RowCard>
        </Section>
        <PermissionsSection />
        <RowCard>
          <LinkRow
            icon={Info}
            title={t('about.title')}
            detail={t('about.hint')}
            onPress={() => router.navigate('/about')}
          />
        </RowCard>
      </ScrollBody>
    </Page>
  );
}
