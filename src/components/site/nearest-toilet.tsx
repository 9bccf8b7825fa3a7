import MapIcon from 'lucide-react-native/icons/map';
import { useOpenStatus } from '@/hooks/use-open-status';
import { useShowOnMap } from '@/hooks/use-show-on-map';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { formatDistance, nearestFirst } from '@/lib/geo';
import { useGuide } from '@/store/use-catalogue';
import { CoverageNotice } from '../ar/coverage-notice';
import { RowCard, Section } from '../ui/card';
import { LinkRow, Row } from '../ui/row';
import { FACILITY_ICONS } from '../ui/symbols';
import { Text } from '../ui/text';
import { SourceLine } from './source-line';

export function NearestToilet({ site }: { site: Site }) {
  const { t, local } = useText();
  const showOnMap = useShowOnMap();
  const toilets = useGuide().facilities.filter(({ kind, accessible }) => kind === 'toilet' && accessible);
  const [nearest] = nearestFirst(site, toilets);
  const status = useOpenStatus(nearest?.place.schedule);
  if (!nearest) return null;

  const { place: toilet, metres } = nearest;
  return (
    <Section title={t('access.nearestToilet')}>
      <RowCard>
        <Row icon={FACILITY_ICONS.toilet} title={local(toilet, 'name')}>
          <Text>{t('access.fromEntrance', { distance: formatDistance(metres) })}</Text>
          {toilet.note ? <Text>{local(toilet, 'note')}</Text> : null}
          <Text variant="small" tone="muted">
            {status ? [status.label, status.next].filter(Boolean).join(' · ') : t('hours.notListed')}
          </Text>
          <SourceLine ids={[toilet.source]} />
        </Row>
        <LinkRow
          icon={MapIcon}
          title={t('common.showOnMap')}
          onPress={() => showOnMap([toilet, site], { selection: { kind: 'facility', id: toilet.id } })}
        />
      </RowCard>
      <CoverageNotice kind="toilet" position={site} />
    </Section>
  );
}
