import { XStack, YStack } from '@tamagui/stacks';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { useCramped } from '@/hooks/use-cramped';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import { countChips } from '@/lib/filters';
import { useFilters } from '@/store/use-filters';
import { FONT_FAMILY, RADIUS } from '@/tamagui.config';
import { IconButton } from '../ui/button';
import { Glass } from '../ui/glass';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { FilterSheet } from './filter-sheet';
import { VoiceButton } from './voice-button';

const MAX_QUERY_LENGTH = 100;

function SearchField() {
  const { t } = useText();
  const { palette, textScale } = useLook();
  const cramped = useCramped();
  const query = useFilters((state) => state.query);
  const update = useFilters((state) => state.update);
  const field = useRef<TextInput>(null);

  function clear() {
    update({ query: '' });
    field.current?.focus();
  }

  return (
    <Glass flex={1}>
      <XStack alignItems="center" paddingLeft={cramped ? 6 : 16} paddingRight={4}>
        {!cramped && <Icon shape={Search} tone="accent" />}
        <TextInput
          ref={field}
          role="searchbox"
          aria-label={t('search.label')}
          placeholder={t(cramped ? 'search.short' : 'search.label')}
          placeholderTextColor={palette.muted}
          value={query}
          onChangeText={(typed) => update({ query: typed })}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: 50,
            paddingHorizontal: 10,
            borderRadius: RADIUS.panel,
            fontFamily: FONT_FAMILY,
            fontSize: 16 * textScale,
            color: palette.ink,
          }}
        />
        {query !== '' && <IconButton icon={X} tone="muted" label={t('search.clear')} onPress={clear} />}
        <VoiceButton />
      </XStack>
    </Glass>
  );
}

function FilterButton() {
  const { t } = useText();
  const count = useFilters(countChips);
  const [open, setOpen] = useState(false);
  return (
    <YStack>
      <IconButton
        kind="floating"
        size={50}
        icon={SlidersHorizontal}
        label={count > 0 ? t('filters.active', { total: count }) : t('filters.title')}
        onPress={() => setOpen(true)}
      />
      {count > 0 && (
        <YStack
          aria-hidden
          pointerEvents="none"
          position="absolute"
          top={-4}
          right={-4}
          minWidth={22}
          paddingHorizontal={6}
          paddingVertical={2}
          borderRadius="$pill"
          backgroundColor="$accent"
        >
          <Text variant="caption" strong tone="onAccent" textAlign="center">
            {count}
          </Text>
        </YStack>
      )}
      {open && <FilterSheet onClose={() => setOpen(false)} />}
    </YStack>
  );
}

export function SearchBar() {
  return (
    <XStack alignItems="center" gap={8}>
      <SearchField />
      <FilterButton />
    </XStack>
  );
}
