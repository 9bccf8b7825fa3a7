import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { FEATURES } from '@/lib/vocabulary';
import { useGuide } from '@/store/use-catalogue';
import { Badge } from '../ui/badge';
import { Callout } from '../ui/callout';
import { RowCard, Section } from '../ui/card';
import { Row } from '../ui/row';
import { FEATURE_ICONS, VALUE_LOOKS } from '../ui/symbols';
import { Text } from '../ui/text';
import { NearestToilet } from './nearest-toilet';
import { SourcedNote } from './source-line';
import { Suits } from './suits';

export function AccessibilityTab({ site }: { site: Site }) {
  const { t } = useText();
  const features = useGuide().featuresOf(site);
  const { obstacle, stepFree } = site;

  return (
    <>
      {obstacle && (
        <Callout
          icon={TriangleAlert}
          mood={obstacle.avoidable ? 'warn' : 'bad'}
          title={t(`access.obstacle.${obstacle.kind ?? 'other'}`)}
        >
          <SourcedNote fact={obstacle} />
        </Callout>
      )}
      {stepFree && (
        <Callout icon={Route} mood="accent" title={t('access.stepFree')}>
          <SourcedNote fact={stepFree} />
        </Callout>
      )}
      <Section title={t('access.features')}>
        <RowCard>
          {FEATURES.map((feature) => {
            const row = features[feature];
            const value = row?.value ?? 'unknown';
            return (
              <Row
                key={feature}
                icon={FEATURE_ICONS[feature]}
                title={t(`feature.${feature}`)}
                end={<Badge {...VALUE_LOOKS[value]} label={t(`value.${value}`)} />}
              >
                {row && <SourcedNote fact={row} />}
              </Row>
            );
          })}
        </RowCard>
      </Section>
      <Suits site={site} />
      {features.toilet?.value !== 'yes' && <NearestToilet site={site} />}
      <Text variant="small" tone="muted" paddingHorizontal={4}>
        {t('access.thingsChange')}
      </Text>
    </>
  );
}
