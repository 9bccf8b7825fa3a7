import { XStack, YStack } from '@tamagui/stacks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useCramped } from '@/hooks/use-cramped';
import { useText } from '@/hooks/use-text';
import type { NarrationTrack } from '@/lib/narration-track';
import { playTime } from '@/lib/playback';
import { useNarration } from '@/store/use-narration';
import { RADIUS, SHADOW } from '@/tamagui.config';
import { openSite } from '../site/open-site';
import { SitePicture } from '../site/site-picture';
import { IconButton } from '../ui/button';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { PlayButton } from './play-button';
import { useLoadingIndicator } from './use-loading-indicator';

function PlayerBar({ track }: { track: NarrationTrack }) {
  const { t, local } = useText();
  const showsThumbnail = !useCramped();
  const play = useNarration((state) => state.play);
  const close = useNarration((state) => state.close);
  const elapsedS = useNarration((state) => Math.floor(state.positionS));
  const durationS = useNarration((state) => state.durationS);
  const hasFailed = useNarration((state) => state.status === 'failed');
  const isLoading = useLoadingIndicator(track);
  const name = local(track.site, 'name');
  const progress = isLoading
    ? t('narration.loading')
    : t('narration.progress', { elapsed: playTime(elapsedS), total: playTime(durationS) });

  return (
    <XStack
      role="group"
      aria-label={t('narration.player')}
      alignItems="center"
      paddingRight={4}
      borderRadius="$panel"
      borderWidth={1}
      borderColor="$edge"
      backgroundColor="$inverse"
      boxShadow={SHADOW.floating}
    >
      <Tap
        label={t('narration.open', { name })}
        onPress={() => openSite(track.site.id, 'media')}
        style={{ flex: 1, flexDirection: 'row', alignItems: 'center', padding: 7, borderRadius: RADIUS.panel }}
      >
        {showsThumbnail && (
          <SitePicture site={track.site} size="thumbnail" width={44} height={44} borderRadius="$small" />
        )}
        <YStack flex={1} paddingLeft={10}>
          <Text variant="small" strong tone="onInverse">
            {name}
          </Text>
          <Text aria-hidden variant="caption" tone="onInverse" opacity={0.85}>
            {hasFailed ? t('narration.unavailable') : progress}
          </Text>
        </YStack>
      </Tap>
      {hasFailed ? (
        <IconButton icon={RefreshCw} tone="onInverse" label={t('common.retry')} onPress={() => play(track)} />
      ) : (
        <PlayButton track={track} tone="onInverse" />
      )}
      <IconButton icon={X} tone="onInverse" label={t('narration.close')} onPress={close} />
      <YStack position="absolute" left={RADIUS.panel} right={RADIUS.panel} bottom={0} pointerEvents="none">
        <YStack fullscreen backgroundColor="$onInverse" opacity={0.18} />
        <YStack
          height={2}
          borderRadius="$pill"
          backgroundColor="$onInverse"
          opacity={0.7}
          style={{ width: `${Math.min(elapsedS / (durationS || Infinity), 1) * 100}%` }}
        />
      </YStack>
    </XStack>
  );
}

/** Shows the active track on every screen, except where its full controls are visible. */
export function MiniPlayer() {
  const track = useNarration(({ activeTrack, visibleTrackId }) =>
    activeTrack?.id === visibleTrackId ? null : activeTrack,
  );
  return track && <PlayerBar track={track} />;
}
