import { YStack } from '@tamagui/stacks';
import Contrast from 'lucide-react-native/icons/contrast';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useText } from '@/hooks/use-text';
import { useSettings } from '@/store/use-settings';
import { RowCard, Section } from '../ui/card';
import type { IconShape } from '../ui/icon';
import { Row, SwitchRow } from '../ui/row';
import { Segmented } from '../ui/segmented';
import { TextSizeRow } from './text-size-row';

const APPEARANCES = ['system', 'light', 'dark'] as const;
/** Each under its own name, for someone who cannot read the current one. */
const LANGUAGE_NAMES = [
  { value: 'en', label: 'English' },
  { value: 'ko', label: '한국어' },
] as const;

type ChoiceProps<T extends string> = Omit<Parameters<typeof Segmented<T>>[0], 'role'> & { icon: IconShape };

function ChoiceRow<T extends string>({ icon, ...choice }: ChoiceProps<T>) {
  return (
    <YStack paddingBottom={14}>
      <Row icon={icon} title={choice.label} />
      <Segmented role="radio" {...choice} />
    </YStack>
  );
}

export function DisplaySection() {
  const { t } = useText();
  const { update, ...settings } = useSettings((state) => state);
  return (
    <Section title={t('settings.display')}>
      <RowCard>
        <TextSizeRow />
        <SwitchRow
          icon={Contrast}
          title={t('settings.highContrast')}
          detail={t('settings.highContrastHint')}
          on={settings.highContrast}
          onChange={(highContrast) => update({ highContrast })}
        />
        <ChoiceRow
          icon={SunMoon}
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={settings.appearance}
          onChange={(appearance) => update({ appearance })}
        />
        <ChoiceRow
          icon={Languages}
          label={t('settings.language')}
          options={[{ value: 'system', label: t('settings.system') }, ...LANGUAGE_NAMES]}
          value={settings.language}
          onChange={(language) => update({ language })}
        />
      </RowCard>
    </Section>
  );
}
