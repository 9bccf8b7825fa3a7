import { XStack, YStack } from '@tamagui/stacks';
import type { Dayjs } from 'dayjs';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCramped } from '@/hooks/use-cramped';
import { useDayNames } from '@/hooks/use-day-names';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import { useTripDay } from '@/hooks/use-trip-day';
import type { Site } from '@/lib/catalogue';
import { countOutlooks, weeksOf } from '@/lib/trip';
import { useGuide } from '@/store/use-catalogue';
import { RADIUS } from '@/tamagui.config';
import { SHRINKS_TO_FIT } from '../ui/access-props';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Sheet } from '../ui/sheet';
import { Tap } from '../ui/tap';
import { Heading, Text } from '../ui/text';
import { Stepper } from './stepper';

const COLUMN = `${100 / 7}%` as const;
const SUMMARY_HEIGHT = 18;

function DayCell({ date, sites, onPress }: { date: Dayjs; sites: readonly Site[]; onPress(): void }) {
  const { t } = useText();
  const { palette, textScale } = useLook();
  const { holidays } = useGuide();
  const { day, today } = useTripDay();
  const names = useDayNames();
  const past = date.isBefore(today);
  const selected = date.isSame(day);
  const counts = countOutlooks(past ? [] : sites, date, holidays);
  const allOpen = counts.open === sites.length;
  const summary = counts.closed > 0 ? t('trip.tally.closed', { total: counts.closed }) : allOpen && t('trip.allOpen');
  const statusTone = allOpen ? 'good' : 'bad';
  const summaryTone = selected ? 'onAccent' : statusTone;

  return (
    <Tap
      role="radio"
      label={summary ? `${names.date(date)}, ${summary}` : names.date(date)}
      aria-checked={selected}
      disabled={past}
      onPress={onPress}
      style={{
        width: COLUMN,
        alignItems: 'center',
        paddingVertical: 3,
        borderRadius: RADIUS.small,
        borderWidth: 1.5,
        borderColor: date.isSame(today) ? palette.accent : 'transparent',
        backgroundColor: selected ? palette.accent : undefined,
      }}
    >
      <Text strong={!past} tone={selected ? 'onAccent' : 'ink'} {...SHRINKS_TO_FIT}>
        {date.date()}
      </Text>
      <XStack alignItems="center" gap={2} minHeight={SUMMARY_HEIGHT * textScale}>
        {summary && <Icon shape={allOpen ? Check : Ban} size={allOpen ? 14 : 11} tone={summaryTone} />}
        {counts.closed > 0 && (
          <Text variant="caption" tone={summaryTone} {...SHRINKS_TO_FIT}>
            {counts.closed}
          </Text>
        )}
      </XStack>
    </Tap>
  );
}

/** A month in which each day says how many of the sites are closed, so that the best day stands out. */
export function CalendarSheet({ sites, onClose }: { sites: readonly Site[]; onClose(): void }) {
  const { t } = useText();
  const { day, today, choose } = useTripDay();
  const names = useDayNames();
  const cramped = useCramped();
  const [month, setMonth] = useState(day.date(1));
  const title = t('trip.month', { month: names.month(month.month()), year: month.year() });
  useAnnouncement(title);

  function pick(date: Dayjs) {
    choose(date);
    onClose();
  }

  return (
    <Sheet
      title={t('trip.pickDay')}
      onClose={onClose}
      footer={<Button kind="tinted" label={t('hours.today')} onPress={() => pick(today)} />}
    >
      <Stepper unit="month" atFirst={!month.isAfter(today)} onStep={(steps) => setMonth(month.add(steps, 'month'))}>
        <Heading level={3}>{title}</Heading>
      </Stepper>
      {/* Seven 44 pt targets need more of a 320 pt screen than the sheet's margins leave. */}
      <YStack marginHorizontal={-12} gap={6}>
        <XStack aria-hidden>
          {t('calendar.shortWeekdays', { returnObjects: true }).map((weekday) => (
            <Text key={weekday} variant="caption" tone="muted" width={COLUMN} textAlign="center">
              {cramped ? weekday[0] : weekday}
            </Text>
          ))}
        </XStack>
        <YStack role="radiogroup" aria-label={title}>
          {weeksOf(month).map((week, index) => (
            <XStack key={index} justifyContent={index === 0 ? 'flex-end' : 'flex-start'}>
              {week.map((date) => (
                <DayCell key={date.date()} date={date} sites={sites} onPress={() => pick(date)} />
              ))}
            </XStack>
          ))}
        </YStack>
      </YStack>
      <Text variant="small" tone="muted">
        {t('trip.calendarKey')}
      </Text>
    </Sheet>
  );
}
