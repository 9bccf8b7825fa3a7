import { XStack, YStack } from '@tamagui/stacks';
import Clock from 'lucide-react-native/icons/clock';
import { useDayNames } from '@/hooks/use-day-names';
import { useNow } from '@/hooks/use-now';
import { useOpenStatus } from '@/hooks/use-open-status';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { useText } from '@/hooks/use-text';
import type { Schedule, Site } from '@/lib/catalogue';
import { koreaTime, lacksHolidays, planDay, scheduleOf } from '@/lib/hours';
import { useGuide } from '@/store/use-catalogue';
import { READ_TOGETHER } from '../ui/access-props';
import { Badge } from '../ui/badge';
import { Card, Divider, Wrap } from '../ui/card';
import { VALUE_LOOKS } from '../ui/symbols';
import { Heading, Text } from '../ui/text';
import { SourceLine } from './source-line';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** The seven days from today as they really fall, with seasons, market days and holidays applied. */
function ComingWeek({ schedule }: { schedule: Schedule }) {
  const { t } = useText();
  const names = useDayNames();
  const words = useScheduleWords();
  const { holidays } = useGuide();
  const today = koreaTime(useNow()).startOf('day');
  return (
    <YStack gap={8}>
      {WEEK.map((offset) => {
        const day = today.add(offset, 'day');
        const plan = planDay(schedule, day, holidays);
        return (
          <XStack key={offset} {...READ_TOGETHER} flexWrap="wrap" justifyContent="space-between" columnGap={12}>
            <Text strong={offset === 0}>{offset === 0 ? t('hours.today') : names.date(day)}</Text>
            <Text strong={offset === 0} tone={plan.closed ? 'muted' : 'ink'}>
              {words.dayPlan(plan)}
            </Text>
          </XStack>
        );
      })}
      {lacksHolidays(schedule, today.add(6, 'day'), holidays) && (
        <Text variant="small" tone="warn">
          {t('hours.holidaysUnknown')}
        </Text>
      )}
    </YStack>
  );
}

export function HoursCard({ site }: { site: Site }) {
  const { t, local } = useText();
  const words = useScheduleWords();
  const schedule = scheduleOf(site);
  const status = useOpenStatus(schedule);
  const notes = [...(site.schedule ? words.rules(site.schedule) : []), local(site, 'closedNote')].filter(Boolean);

  return (
    <Card>
      <Wrap justifyContent="space-between">
        <Heading>{t('hours.title')}</Heading>
        {status ? (
          <Badge icon={Clock} mood={status.open ? 'good' : 'bad'} label={status.label} />
        ) : (
          <Badge {...VALUE_LOOKS.unknown} label={t('hours.notListed')} />
        )}
      </Wrap>
      {status?.next ? <Text tone="muted">{t('hours.inKoreaTime', { change: status.next })}</Text> : null}
      {status?.pastLastEntry && <Badge {...VALUE_LOOKS.partial} label={t('hours.pastLastEntry')} />}
      {!status && <Text tone="muted">{t('hours.notListedHint')}</Text>}
      {schedule && <Divider />}
      {schedule && <ComingWeek schedule={schedule} />}
      {notes.length > 0 && <Divider />}
      {notes.length > 0 && <Text variant="small">{notes.join('\n')}</Text>}
      <SourceLine ids={[site.hoursSource]} />
    </Card>
  );
}
