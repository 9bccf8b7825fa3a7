import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useDistance } from '@/hooks/use-distance';
import { useShowOnMap } from '@/hooks/use-show-on-map';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { localized } from '@/lib/localize';
import { useServices } from '@/services/context';
import { useNotice } from '@/store/use-notice';
import { ShareSiteButton } from '../saved/share-site-button';
import { Card, RowCard } from '../ui/card';
import { LinkRow, Row } from '../ui/row';
import { Text } from '../ui/text';
import { DriverSheet } from './driver-sheet';
import { HoursCard } from './hours-card';
import { SourceLine } from './source-line';

export function InfoTab({ site }: { site: Site }) {
  const { t, local } = useText();
  const { links } = useServices();
  const showOnMap = useShowOnMap();
  const distance = useDistance(site);
  const notify = useNotice((state) => state.show);
  const [showingDriver, setShowingDriver] = useState(false);
  const { phone } = site;
  const onNoApp = () => notify({ message: 'errors.noApp' });

  return (
    <>
      <Card gap={8}>
        <Text>{local(site, 'description')}</Text>
        <SourceLine ids={site.sources ?? []} />
      </Card>
      <HoursCard site={site} />
      <RowCard>
        {phone ? (
          <LinkRow icon={Phone} title={t('site.call', { phone })} onPress={() => links.dial(phone).catch(onNoApp)} />
        ) : (
          <Row icon={Phone} title={t('site.noPhone')} />
        )}
        <LinkRow
          icon={MapIcon}
          title={t('common.showOnMap')}
          detail={distance && t('site.away', { distance })}
          onPress={() => showOnMap([site], { selection: { kind: 'site', id: site.id } })}
        />
        <LinkRow
          icon={Navigation}
          title={t('site.openMapsApp')}
          onPress={() => links.openMaps(site, localized(site, 'name', 'ko')).catch(onNoApp)}
        />
        <LinkRow
          icon={CarTaxiFront}
          title={t('site.showDriver')}
          detail={t('site.showDriverHint')}
          onPress={() => setShowingDriver(true)}
        />
        <ShareSiteButton site={site} />
      </RowCard>
      {showingDriver && <DriverSheet site={site} onClose={() => setShowingDriver(false)} />}
    </>
  );
}
