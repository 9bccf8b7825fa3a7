import MapIcon from 'lucide-react-native/icons/map';
import Share2 from 'lucide-react-native/icons/share-2';
import { useShowOnMap } from '@/hooks/use-show-on-map';
import { useText } from '@/hooks/use-text';
import { useTripDay } from '@/hooks/use-trip-day';
import { useGuide } from '@/store/use-catalogue';
import { useFavourites } from '@/store/use-favourites';
import { useHasMap } from '../map/canvas';
import { Button } from '../ui/button';
import { Column, RowCard, Wrap } from '../ui/card';
import { Text } from '../ui/text';
import { DayPicker } from './day-picker';
import { DownloadRow } from './download-row';
import { useShare } from './use-share';

/** What can be done with the saved sites as a whole. */
export function TripHeader() {
  const { t } = useText();
  const { day } = useTripDay();
  const { sharePlan } = useShare();
  const guide = useGuide();
  const hasMap = useHasMap();
  const showOnMap = useShowOnMap();
  const favourites = useFavourites((state) => state.favourites);
  const sites = favourites.flatMap(({ siteId }) => guide.site(siteId) ?? []);

  return (
    <Column paddingHorizontal={12} paddingTop={6} gap={4}>
      {sites.length > 0 && (
        <RowCard>
          <DayPicker sites={sites} />
          <DownloadRow scope="saved" sites={sites} />
        </RowCard>
      )}
      <Wrap justifyContent="space-between" rowGap={0} minHeight="$target" paddingLeft={4}>
        <Text variant="small" tone="muted">
          {t('explore.count', { count: favourites.length })}
        </Text>
        {sites.length > 0 && (
          <Wrap gap={0} marginRight={-6} flexShrink={1}>
            {hasMap && (
              <Button
                kind="plain"
                icon={MapIcon}
                text={t('tabs.map')}
                label={t('saved.showOnMap')}
                onPress={() => showOnMap(sites, { savedOnly: true })}
              />
            )}
            <Button
              kind="plain"
              icon={Share2}
              text={t('share.action')}
              label={t('share.list')}
              onPress={() => sharePlan(sites, day)}
            />
          </Wrap>
        )}
      </Wrap>
    </Column>
  );
}
