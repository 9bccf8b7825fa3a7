import { YStack } from '@tamagui/stacks';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCramped } from '@/hooks/use-cramped';
import { useDayNames } from '@/hooks/use-day-names';
import { useText } from '@/hooks/use-text';
import { useTripDay } from '@/hooks/use-trip-day';
import type { Site } from '@/lib/catalogue';
import { isoDate } from '@/lib/hours';
import { countOutlooks, OUTLOOKS } from '@/lib/trip';
import { useGuide } from '@/store/use-catalogue';
import { RADIUS } from '@/tamagui.config';
import { READ_TOGETHER } from '../ui/access-props';
import { Badge } from '../ui/badge';
import { Wrap } from '../ui/card';
import { Icon } from '../ui/icon';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { CalendarSheet } from './calendar-sheet';
import { Stepper } from './stepper';
import { OUTLOOK_LOOKS } from './use-visit-badge';

const NEAR_DAYS = ['today', 'tomorrow'] as const;

export function DayPicker({ sites }: { sites: readonly Site[] }) {
  const { t } = useText();
  const { holidays } = useGuide();
  const { day, today, choose } = useTripDay();
  const date = useDayNames().date(day);
  const cramped = useCramped();
  const [picking, setPicking] = useState(false);

  const near = NEAR_DAYS[day.diff(today, 'day')];
  const title = near ? t(`trip.${near}`, { date }) : date;
  const counts = countOutlooks(sites, day, holidays);
  const tally = OUTLOOKS.filter((outlook) => counts[outlook] > 0).map((outlook) => ({
    ...OUTLOOK_LOOKS[outlook],
    label: t(`trip.tally.${outlook}`, { total: counts[outlook] }),
  }));
  useAnnouncement([title, ...tally.map(({ label }) => label)].join(', '));

  return (
    <YStack paddingTop={10} paddingBottom={12} gap={6}>
      <Stepper unit="day" atFirst={near === 'today'} onStep={(steps) => choose(day.add(steps, 'day'))}>
        <Tap
          label={`${t('trip.pickDay')}: ${title}`}
          onPress={() => setPicking(true)}
          style={{
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: 8,
            borderRadius: RADIUS.small,
          }}
        >
          {!cramped && <Icon shape={CalendarDays} tone="accent" />}
          <Text strong tone="accent" textAlign="center">
            {title}
          </Text>
        </Tap>
      </Stepper>
      <Wrap {...READ_TOGETHER} justifyContent="center" gap={5}>
        {tally.map((badge) => (
          <Badge key={badge.mood} {...badge} />
        ))}
        {holidays?.days[isoDate(day)]?.includes('public') && <Badge icon={Flag} label={t('trip.publicHoliday')} />}
      </Wrap>
      {picking && <CalendarSheet sites={sites} onClose={() => setPicking(false)} />}
    </YStack>
  );
}
