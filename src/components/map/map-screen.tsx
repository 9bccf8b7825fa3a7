import { useText } from '@/hooks/use-text';
import { ExploreScreen } from '../explore/explore-screen';
import { useHasMap } from './canvas';
import { IslandMap } from './island-map';

export function MapScreen() {
  const { t } = useText();
  return useHasMap() ? <IslandMap /> : <ExploreScreen title={t('map.listTitle')} note={t('map.unavailable')} />;
}
