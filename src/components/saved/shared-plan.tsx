import dayjs, { type Dayjs } from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import * as v from 'valibot';
import { useDayNames } from '@/hooks/use-day-names';
import { useText } from '@/hooks/use-text';
import { useTripDay } from '@/hooks/use-trip-day';
import { planIds } from '@/lib/share-links';
import { useGuide } from '@/store/use-catalogue';
import { useFavourites } from '@/store/use-favourites';
import { tripDay } from '@/store/use-trip';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { RowCard } from '../ui/card';
import { Row } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { SITE_TYPE_ICONS } from '../ui/symbols';
import { Text } from '../ui/text';

const close = () => router.setParams({ plan: undefined, day: undefined });

function PlanSheet({ ids, day }: { ids: string[]; day?: Dayjs }) {
  const { t, local } = useText();
  const guide = useGuide();
  const names = useDayNames();
  const { favourites, save } = useFavourites((state) => state);
  const { today, choose } = useTripDay();
  const sites = ids.flatMap((id) => guide.site(id) ?? []);
  const unsaved = sites.filter(({ id }) => !favourites.some(({ siteId }) => siteId === id));

  function acceptPlan() {
    // A date in the past must not replace the date that the recipient has planned.
    if (day && !day.isBefore(today) && sites.length > 0) choose(day);
    for (const site of unsaved) save(site);
    close();
  }

  const label = unsaved.length > 0 ? t('share.add', { count: unsaved.length }) : t('common.done');
  return (
    <Sheet title={t('share.received')} onClose={close} footer={<Button label={label} onPress={acceptPlan} />}>
      {day ? <Text paddingHorizontal={4}>{t('share.heading', { date: names.date(day) })}</Text> : null}
      {sites.length > 0 && (
        <RowCard>
          {sites.map((site) => (
            <Row
              key={site.id}
              icon={SITE_TYPE_ICONS[site.type]}
              title={local(site, 'name')}
              end={!unsaved.includes(site) && <Badge icon={Heart} label={t('share.alreadySaved')} />}
            />
          ))}
        </RowCard>
      )}
      {sites.length < ids.length && (
        <Text tone="muted" paddingHorizontal={4}>
          {t('share.unlisted', { count: ids.length - sites.length })}
        </Text>
      )}
    </Sheet>
  );
}

/** A link to someone's plan saves nothing until the traveller agrees. */
export function SharedPlan() {
  const { plan, day } = useLocalSearchParams();
  return plan ? <PlanSheet ids={planIds(plan)} day={v.is(tripDay, day) ? dayjs.utc(day) : undefined} /> : null;
}
