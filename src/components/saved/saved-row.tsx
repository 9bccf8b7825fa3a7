import { XStack, YStack } from '@tamagui/stacks';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCramped } from '@/hooks/use-cramped';
import { useDistance } from '@/hooks/use-distance';
import { useText } from '@/hooks/use-text';
import { useTripDay } from '@/hooks/use-trip-day';
import type { Site } from '@/lib/catalogue';
import { isReadyOffline } from '@/lib/offline';
import { useGuide } from '@/store/use-catalogue';
import { useFavourites, type Favourite } from '@/store/use-favourites';
import { useMediaCache } from '@/store/use-media-cache';
import { PictureRow } from '../explore/picture-row';
import { useShortVerdict } from '../route/use-short-verdict';
import { READ_TOGETHER } from '../ui/access-props';
import { Badge } from '../ui/badge';
import { IconButton } from '../ui/button';
import { Card, Wrap } from '../ui/card';
import { SwipeAway } from '../ui/gestures';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useVisitBadge } from './use-visit-badge';

function ListedRow({ site, action }: { site: Site; action: ReactNode }) {
  const { t } = useText();
  const { day } = useTripDay();
  const visitBadge = useVisitBadge();
  const distance = useDistance(site);
  const verdict = useShortVerdict(site);
  const ready = useMediaCache(({ paths }) => isReadyOffline(site, paths));
  const offline = ready && { icon: CircleCheck, label: t('download.ready') };
  const subtitle = [t(`siteType.${site.type}`), distance].filter(Boolean);
  const badges = [visitBadge(site, day), verdict, offline].filter((badge) => !!badge);

  return (
    <PictureRow site={site} facts={[...subtitle, ...badges.map(({ label }) => label)]} actions={action}>
      <Text variant="small" tone="muted" marginTop={-2}>
        {subtitle.join(' · ')}
      </Text>
      <Wrap gap={5}>
        {badges.map((badge, index) => (
          <Badge key={index} {...badge} />
        ))}
      </Wrap>
    </PictureRow>
  );
}

function UnlistedRow({ name, action }: { name: string; action: ReactNode }) {
  const { t } = useText();
  const cramped = useCramped();
  return (
    <Card flexDirection="row" alignItems="flex-start" padding={4} gap={0}>
      {!cramped && (
        <YStack
          width={84}
          height={84}
          margin={6}
          alignItems="center"
          justifyContent="center"
          borderRadius="$picture"
          backgroundColor="$mutedTint"
        >
          <Icon shape={MapPinOff} size={28} tone="muted" />
        </YStack>
      )}
      <YStack {...READ_TOGETHER} flex={1} gap={4} padding={6}>
        <Text variant="heading">{name}</Text>
        <Badge icon={MapPinOff} mood="muted" label={t('site.unlisted')} />
        <Text variant="caption" tone="muted">
          {t('saved.unlistedHint')}
        </Text>
      </YStack>
      {action}
    </Card>
  );
}

function RemoveBackdrop() {
  const { t } = useText();
  return (
    <XStack
      flex={1}
      alignItems="center"
      justifyContent="flex-end"
      gap={8}
      paddingRight={20}
      borderRadius="$panel"
      backgroundColor="$inverse"
    >
      <Icon shape={Trash} tone="onInverse" />
      <Text strong tone="onInverse">
        {t('saved.remove')}
      </Text>
    </XStack>
  );
}

export function SavedRow({ favourite }: { favourite: Favourite }) {
  const { t, local } = useText();
  const site = useGuide().site(favourite.siteId);
  const removeWithUndo = useFavourites((state) => state.removeWithUndo);
  const name = local(site ?? favourite, 'name');
  const remove = () => removeWithUndo(favourite, name);
  const action = (
    <IconButton
      icon={Trash}
      tone="muted"
      label={t('favourite.remove', { name })}
      accessibilityHint={t('saved.removeHint')}
      onPress={remove}
    />
  );

  return (
    <SwipeAway behind={<RemoveBackdrop />} onSwiped={remove}>
      {site ? <ListedRow site={site} action={action} /> : <UnlistedRow name={name} action={action} />}
    </SwipeAway>
  );
}
