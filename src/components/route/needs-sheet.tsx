import { XStack, YStack } from '@tamagui/stacks';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useText } from '@/hooks/use-text';
import { MOBILITIES, OWN_LIMIT_PCT, PRESETS, type Mobility } from '@/lib/route/needs';
import { useServices } from '@/services/context';
import { useNeedsChoice } from '@/store/use-needs';
import { Button, IconButton } from '../ui/button';
import { RowCard, Wrap } from '../ui/card';
import { Icon } from '../ui/icon';
import { SwitchRow } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { MOBILITY_ICONS } from './looks';

function MobilityOption({ option }: { option: Mobility }) {
  const { t } = useText();
  const { mobility, own, update } = useNeedsChoice((state) => state);
  const chosen = mobility === option;
  const name = t(`needs.mobility.${option}`);
  const limits = t('needs.limits', option === 'own' ? own : PRESETS[option]);
  return (
    <Tap role="radio" label={`${name}, ${limits}`} aria-checked={chosen} onPress={() => update({ mobility: option })}>
      <XStack alignItems="center" gap={12} paddingVertical={9}>
        <Icon shape={MOBILITY_ICONS[option]} size={22} tone="accent" />
        <YStack flex={1}>
          <Text strong>{name}</Text>
          <Text variant="small" tone="muted">
            {limits}
          </Text>
        </YStack>
        <Icon shape={chosen ? CircleCheck : Circle} size={24} tone={chosen ? 'accent' : 'outline'} />
      </XStack>
    </Tap>
  );
}

function LimitStepper({ field }: { field: 'upPct' | 'downPct' }) {
  const { t } = useText();
  const { announce } = useServices();
  const { own, update } = useNeedsChoice((state) => state);
  const limit = t(`needs.${field}`);
  const stepBy = (step: number) => {
    const pct = own[field] + step;
    return {
      disabled: pct < OWN_LIMIT_PCT.min || pct > OWN_LIMIT_PCT.max,
      onPress() {
        update({ own: { ...own, [field]: pct } });
        announce(`${limit} ${pct}%`);
      },
    };
  };
  return (
    <Wrap justifyContent="space-between" paddingVertical={8}>
      <Text strong>{limit}</Text>
      <XStack alignItems="center" gap={6}>
        <IconButton kind="tinted" icon={Minus} label={t('needs.less', { limit })} {...stepBy(-1)} />
        <Text variant="heading" minWidth={52} textAlign="center">{`${own[field]}%`}</Text>
        <IconButton kind="tinted" icon={Plus} label={t('needs.more', { limit })} {...stepBy(1)} />
      </XStack>
    </Wrap>
  );
}

export function NeedsSheet({ onClose }: { onClose(): void }) {
  const { t } = useText();
  const { mobility, own, update } = useNeedsChoice((state) => state);
  const footer = (
    <Wrap>
      <Button
        kind="plain"
        label={t('needs.clear')}
        disabled={mobility === 'none'}
        onPress={() => update({ mobility: 'none' })}
      />
      <Button label={t('common.done')} onPress={onClose} style={{ flexGrow: 1 }} />
    </Wrap>
  );
  return (
    <Sheet title={t('needs.title')} onClose={onClose} footer={footer}>
      <Text variant="small" tone="muted" paddingHorizontal={4}>
        {t('needs.intro')}
      </Text>
      <YStack role="radiogroup" aria-label={t('needs.title')}>
        <RowCard>
          {MOBILITIES.map((option) => (
            <MobilityOption key={option} option={option} />
          ))}
        </RowCard>
      </YStack>
      {mobility === 'own' && (
        <RowCard>
          <LimitStepper field="upPct" />
          <LimitStepper field="downPct" />
          <SwitchRow
            title={t('needs.wheels')}
            detail={t('needs.wheelsHint')}
            on={own.wheels}
            onChange={(wheels) => update({ own: { ...own, wheels } })}
          />
        </RowCard>
      )}
    </Sheet>
  );
}
