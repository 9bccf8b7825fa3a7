import { XStack, YStack } from '@tamagui/stacks';
import { usePathname } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Headphones from 'lucide-react-native/icons/headphones';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useCramped, useShortScreen } from '@/hooks/use-cramped';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { getNarrationTrack } from '@/lib/narration-track';
import { useServices } from '@/services/context';
import { useArrival } from '@/store/use-arrival';
import { useGuide } from '@/store/use-catalogue';
import { useNarration } from '@/store/use-narration';
import { usePosition } from '@/store/use-position';
import { SHADOW } from '@/tamagui.config';
import { openSite, type SiteTab } from '../site/open-site';
import { SitePicture } from '../site/site-picture';
import { Button, IconButton } from '../ui/button';
import { Card, Wrap } from '../ui/card';
import { Text } from '../ui/text';

function ArrivalCard({ site, onDismiss }: { site: Site; onDismiss(): void }) {
  const { t, local, language } = useText();
  const cramped = useCramped();
  const shortScreen = useShortScreen();
  const hasRoute = !!useGuide().routeOf(site);
  const playNarration = useNarration((state) => state.play);
  const track = getNarrationTrack(site, language);
  const name = local(site, 'name');

  function openTab(tab: SiteTab) {
    onDismiss();
    openSite(site.id, tab);
  }

  return (
    <Card padding={10} paddingRight={2} boxShadow={SHADOW.floating}>
      <XStack alignItems="flex-start">
        {!cramped && !shortScreen && (
          <SitePicture site={site} size="thumbnail" width={74} height={74} marginRight={8} borderRadius="$picture" />
        )}
        <Wrap flex={1} gap={6} paddingLeft={4}>
          <Text variant={cramped ? 'small' : 'body'} strong flexGrow={1} flexBasis={shortScreen ? 150 : '100%'}>
            {t('arrival.title', { name })}
          </Text>
          {track && (
            <Button
              kind="tinted"
              icon={cramped ? undefined : Headphones}
              label={t('arrival.listenLabel', { name })}
              text={t('arrival.listen')}
              onPress={() => {
                playNarration(track);
                openTab('media');
              }}
            />
          )}
          {hasRoute && (
            <Button
              kind="tinted"
              icon={cramped ? undefined : Route}
              label={t('arrival.routeLabel', { name })}
              text={t('site.tabs.route')}
              onPress={() => openTab('route')}
            />
          )}
          {!track && !hasRoute && (
            <Button
              kind="tinted"
              icon={Accessibility}
              label={t('arrival.access')}
              onPress={() => openTab('accessibility')}
            />
          )}
        </Wrap>
        <YStack marginTop={shortScreen ? 0 : -8}>
          <IconButton icon={X} tone="muted" label={t('arrival.dismiss')} onPress={onDismiss} />
        </YStack>
      </XStack>
    </Card>
  );
}

export function ArrivalPrompt() {
  const { t, local } = useText();
  const { announce } = useServices();
  const guide = useGuide();
  const pathname = usePathname();
  const position = usePosition((state) => state.here);
  const { promptSiteId, detectArrival, dismissPrompt } = useArrival((state) => state);
  const site = promptSiteId === null ? undefined : guide.site(promptSiteId);
  // The site's own screens already offer its narration and route.
  const isRedundant = !!site && [`/site/${site.id}`, `/follow/${site.id}`].includes(pathname);
  const announceArrival = useEffectEvent((arrivedSite: Site) =>
    announce(t('arrival.title', { name: local(arrivedSite, 'name') })),
  );

  useEffect(() => {
    const arrivedSite = position && detectArrival(position, guide);
    if (arrivedSite) announceArrival(arrivedSite);
  }, [position, guide, detectArrival]);

  useEffect(() => {
    if (isRedundant) dismissPrompt();
  }, [isRedundant, dismissPrompt]);

  if (!position || !site || isRedundant) return null;
  return <ArrivalCard site={site} onDismiss={dismissPrompt} />;
}
