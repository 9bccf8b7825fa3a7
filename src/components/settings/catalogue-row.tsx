import BookOpen from 'lucide-react-native/icons/book-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useDayNames } from '@/hooks/use-day-names';
import { useText } from '@/hooks/use-text';
import type { Catalogue } from '@/lib/catalogue';
import { koreaTime } from '@/lib/hours';
import { useServices } from '@/services/context';
import { catalogueStore, useCatalogue } from '@/store/use-catalogue';
import { useNotice } from '@/store/use-notice';
import { Badge } from '../ui/badge';
import { Row } from '../ui/row';
import { VALUE_LOOKS } from '../ui/symbols';
import { RowButton, RowNote } from './row-parts';

const LOOKS = {
  checking: { icon: RefreshCw, mood: 'muted', word: 'checking' },
  updated: { ...VALUE_LOOKS.yes, word: 'current' },
  current: { ...VALUE_LOOKS.yes, word: 'current' },
  failed: { ...VALUE_LOOKS.partial, word: 'failed' },
  noAddress: { ...VALUE_LOOKS.partial, word: 'failed' },
} as const;

/** A catalogue with no date of its own is as new as its newest site. */
function dateOf({ publishedAt, sites }: Catalogue) {
  const dates = publishedAt ? [publishedAt] : sites.map(({ updatedAt }) => updatedAt);
  return koreaTime(Math.max(...dates.map(Date.parse).filter(Number.isFinite)));
}

export function CatalogueRow() {
  const { t } = useText();
  const services = useServices();
  const names = useDayNames();
  const { guide, check, refresh } = useCatalogue((state) => state);
  const notify = useNotice((state) => state.show);
  const { word, ...look } = LOOKS[check];
  const date = guide && dateOf(guide);

  async function checkForUpdates() {
    await refresh();
    const outcome = catalogueStore(services).getState().check;
    if (outcome !== 'checking')
      notify({ message: outcome === 'noAddress' ? 'catalogue.noAddress' : `settings.checked.${outcome}` });
  }

  return (
    <Row icon={BookOpen} title={t('settings.catalogue')} end={<Badge {...look} label={t(`settings.check.${word}`)} />}>
      {!guide && <RowNote>{t('settings.noCatalogue')}</RowNote>}
      {date?.isValid() && (
        <RowNote>
          {t('settings.published', { monthDay: names.monthDay(date.month(), date.date()), year: date.year() })}
        </RowNote>
      )}
      <RowButton label={t('settings.checkForUpdates')} onPress={checkForUpdates} />
    </Row>
  );
}
