import { useText } from '@/hooks/use-text';
import { useCatalogue } from '@/store/use-catalogue';
import { useSourceDate } from '../site/source-line';
import { RowCard, Section } from '../ui/card';
import { Row } from '../ui/row';
import { Footnote, RowNote } from './row-parts';

/** The catalogue's sources by publisher, then what is built into the app. */
export function Credits() {
  const { t, local } = useText();
  const dateOf = useSourceDate();
  const guide = useCatalogue((state) => state.guide);
  const credits = [
    ...(guide?.sources ?? []).map((source) => ({
      to: local(source, 'publisher'),
      work: `${local(source, 'title')}, ${dateOf(source)}`,
    })),
    ...Object.values(guide?.media ?? {}).flatMap(({ credit }) =>
      credit ? { to: t('about.mediaCredits'), work: credit } : [],
    ),
    { to: 'JAXA', work: t('about.heights') },
    { to: '© Mapbox, © OpenStreetMap', work: t('about.streets') },
  ];

  return (
    <Section title={t('about.credits')}>
      <RowCard>
        {[...new Set(credits.map(({ to }) => to))].map((name) => (
          <Row key={name} title={name}>
            <RowNote>{[...new Set(credits.flatMap(({ to, work }) => (to === name ? work : [])))].join('\n')}</RowNote>
          </Row>
        ))}
      </RowCard>
      <Footnote>{t('about.madeHow')}</Footnote>
    </Section>
  );
}
