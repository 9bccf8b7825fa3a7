import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useText } from '@/hooks/use-text';
import { countChips, DEFAULT_FILTERS } from '@/lib/filters';
import { useFilters } from '@/store/use-filters';
import { Button } from '../ui/button';

/** While filters or a search hide some pins, says how many are left and leads to their list. */
export function MatchCount({ count }: { count: number }) {
  const { t } = useText();
  const narrowed = useFilters((filters) => filters.query !== '' || countChips(filters) > 0);
  const update = useFilters((state) => state.update);
  if (!narrowed) return null;
  return count > 0 ? (
    <Button kind="floating" icon={List} label={t('map.list', { count })} onPress={() => router.navigate('/explore')} />
  ) : (
    <Button kind="floating" icon={SearchX} label={t('map.noMatches')} onPress={() => update(DEFAULT_FILTERS)} />
  );
}
