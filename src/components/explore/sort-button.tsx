import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useLocate } from '@/hooks/use-locate';
import { useText } from '@/hooks/use-text';
import { useFilters } from '@/store/use-filters';
import { usePosition } from '@/store/use-position';
import { Button } from '../ui/button';

export function SortButton() {
  const { t } = useText();
  const locate = useLocate();
  const onIsland = usePosition((state) => state.here !== null);
  const chosen = useFilters((state) => state.sort);
  const update = useFilters((state) => state.update);
  const sort = onIsland ? chosen : 'name';

  function toggle() {
    update({ sort: sort === 'name' ? 'distance' : 'name' });
    if (!onIsland) locate();
  }

  return (
    <Button
      kind="plain"
      icon={ArrowDownUp}
      text={t(`explore.sort.${sort}`)}
      label={t(`explore.sortLabel.${sort}`)}
      onPress={toggle}
      style={{ marginRight: -10 }}
    />
  );
}
