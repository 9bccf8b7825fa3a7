import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { TRAVELLER_TYPES } from '@/lib/vocabulary';
import { Badge } from '../ui/badge';
import { RowCard, Section, Wrap } from '../ui/card';
import { Row } from '../ui/row';
import { TRAVELLER_ICONS, VALUE_LOOKS } from '../ui/symbols';
import { Text } from '../ui/text';
import { SourcedNote } from './source-line';

/** Whom the site suits, on what terms and why. */
export function Suits({ site }: { site: Site }) {
  const { t } = useText();
  const others = TRAVELLER_TYPES.filter((traveller) => !site.travellerTypes.includes(traveller));
  return (
    <Section title={t('access.suits')}>
      <RowCard>
        {site.travellerTypes.map((traveller) => {
          const { qualifiers = [], reasons = [] } = site.suits?.find((suit) => suit.traveller === traveller) ?? {};
          const support = site.support?.find((fact) => fact.traveller === traveller);
          return (
            <Row key={traveller} icon={TRAVELLER_ICONS[traveller]} title={t(`traveller.${traveller}`)}>
              {qualifiers.length > 0 && (
                <Wrap gap={6} paddingVertical={2}>
                  {qualifiers.map((qualifier) => (
                    <Badge key={qualifier} {...VALUE_LOOKS.partial} label={t(`access.qualifier.${qualifier}`)} />
                  ))}
                </Wrap>
              )}
              {reasons.length > 0 && <Text>{reasons.map((reason) => t(`access.reason.${reason}`)).join(' ')}</Text>}
              {support && <SourcedNote fact={support} />}
            </Row>
          );
        })}
        {others.length > 0 && (
          <Text variant="small" tone="muted" paddingVertical={12}>
            {t('access.notShownToSuit', { travellers: others.map((other) => t(`traveller.${other}`)).join(', ') })}
          </Text>
        )}
      </RowCard>
    </Section>
  );
}
