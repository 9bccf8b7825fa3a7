import { XStack } from '@tamagui/stacks';
import Accessibility from 'lucide-react-native/icons/accessibility';
import { useState } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useText } from '@/hooks/use-text';
import { filterSites, NO_CHIPS, type Chips } from '@/lib/filters';
import { useGuide } from '@/store/use-catalogue';
import { useFilters } from '@/store/use-filters';
import { Button } from '../ui/button';
import { RowCard, Section, Wrap } from '../ui/card';
import { Chip } from '../ui/chip';
import type { IconShape } from '../ui/icon';
import { SwitchRow } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { FEATURE_ICONS, SITE_TYPE_ICONS, TRAVELLER_ICONS } from '../ui/symbols';
import { Text } from '../ui/text';

type GroupProps<T extends string> = {
  title: string;
  icons: Record<T, IconShape>;
  labelOf(word: T): string;
  chosen: T[];
  onChange(chosen: T[]): void;
};

function ChipGroup<T extends string>({ title, icons, labelOf, chosen, onChange }: GroupProps<T>) {
  return (
    <Section title={title}>
      <Wrap role="group" aria-label={title}>
        {(Object.keys(icons) as T[]).map((word) => (
          <Chip
            key={word}
            icon={icons[word]}
            label={labelOf(word)}
            checked={chosen.includes(word)}
            onPress={() =>
              onChange(chosen.includes(word) ? chosen.filter((other) => other !== word) : [...chosen, word])
            }
          />
        ))}
      </Wrap>
    </Section>
  );
}

export function FilterSheet({ onClose }: { onClose(): void }) {
  const { t } = useText();
  const applied = useFilters((state) => state);
  const [changes, setChanges] = useState<Partial<Chips>>({});
  const draft = { ...applied, ...changes };
  const change = (more: Partial<Chips>) => setChanges({ ...changes, ...more });
  const matches = t('filters.matches', { count: filterSites(useGuide(), draft).length });
  useAnnouncement(matches);

  function apply() {
    applied.update(changes);
    onClose();
  }

  const footer = (
    <Wrap justifyContent="space-between" rowGap={4}>
      <Text strong>{matches}</Text>
      <XStack flexGrow={1} justifyContent="flex-end" alignItems="center" gap={8}>
        <Button kind="plain" label={t('filters.reset')} onPress={() => setChanges(NO_CHIPS)} />
        <Button label={t('filters.apply')} onPress={apply} style={{ minWidth: 110 }} />
      </XStack>
    </Wrap>
  );

  return (
    <Sheet title={t('filters.title')} onClose={onClose} footer={footer}>
      <Wrap>
        <Chip
          icon={Accessibility}
          label={t('filters.barrierFreeOnly')}
          checked={draft.barrierFreeOnly}
          onPress={() => change({ barrierFreeOnly: !draft.barrierFreeOnly })}
        />
      </Wrap>
      <ChipGroup
        title={t('filters.types')}
        icons={SITE_TYPE_ICONS}
        labelOf={(type) => t(`siteType.${type}`)}
        chosen={draft.types}
        onChange={(types) => change({ types })}
      />
      <ChipGroup
        title={t('filters.travellers')}
        icons={TRAVELLER_ICONS}
        labelOf={(traveller) => t(`traveller.${traveller}`)}
        chosen={draft.travellerTypes}
        onChange={(travellerTypes) => change({ travellerTypes })}
      />
      <ChipGroup
        title={t('filters.considerations')}
        icons={FEATURE_ICONS}
        labelOf={(feature) => t(`feature.${feature}`)}
        chosen={draft.considerations}
        onChange={(considerations) => change({ considerations })}
      />
      <RowCard>
        <SwitchRow
          title={t('filters.matchAll')}
          detail={t('filters.matchAllHint')}
          on={draft.matchAll}
          onChange={(matchAll) => change({ matchAll })}
        />
      </RowCard>
    </Sheet>
  );
}
