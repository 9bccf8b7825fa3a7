import { YStack } from '@tamagui/stacks';
import { useIsFocused } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useForeground } from '@/hooks/use-foreground';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { getNarrationTrack, type NarrationTrack } from '@/lib/narration-track';
import { useMediaCache } from '@/store/use-media-cache';
import { useNarration, usePlayback } from '@/store/use-narration';
import { useTranscripts } from '@/store/use-transcripts';
import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Card, Divider } from '../ui/card';
import { Loading } from '../ui/empty-state';
import { Text } from '../ui/text';
import { Controls } from './controls';
import { PlayerHeader } from './player-header';
import { Timeline } from './timeline';
import { Transcript } from './transcript';

function OfflineNotice({ title, onRetry }: { title: string; onRetry(): void }) {
  const { t } = useText();
  return (
    <Callout icon={WifiOff} mood="muted" title={title}>
      <Text variant="small">{t('narration.unavailableHint')}</Text>
      <Button label={t('common.retry')} onPress={onRetry} style={{ alignSelf: 'flex-start', marginTop: 8 }} />
    </Callout>
  );
}

/** Checks for the device's voice, and explains the English audio when that voice cannot be used. */
function DeviceVoiceNotice({ track }: { track: NarrationTrack }) {
  const { t } = useText();
  const isForeground = useForeground();
  const checkDeviceVoice = useNarration((state) => state.checkDeviceVoice);
  const usesEnglishAudio = usePlayback(track, ({ usesDeviceVoice }) => usesDeviceVoice === false);

  // The user may have left the app to install a voice.
  useEffect(() => {
    if (isForeground) void checkDeviceVoice();
  }, [isForeground, checkDeviceVoice]);

  if (!usesEnglishAudio) return null;
  return (
    <Text variant="small" tone="muted">
      {t('narration.englishAudio')}
    </Text>
  );
}

function Player({ track }: { track: NarrationTrack }) {
  const { id: trackId, audioPath, transcriptPath } = track;
  const { t } = useText();
  const isFocused = useIsFocused();
  const play = useNarration((state) => state.play);
  const registerVisibleTrack = useNarration((state) => state.registerVisibleTrack);
  const isPlaying = usePlayback(track, ({ status }) => status === 'playing');
  const hasFailed = usePlayback(track, ({ status }) => status === 'failed');
  const preloadUri = useMediaCache((cache) => cache.preloadUri);
  const loadCues = useTranscripts((state) => state.loadCues);
  const transcript = useTranscripts((state) => (transcriptPath ? state.byPath[transcriptPath] : undefined));
  const [isExpanded, setIsExpanded] = useState(false);

  // Reading an expanded transcript scrolls these controls out of view, so the mini-player stays visible then.
  useLayoutEffect(() => {
    if (isFocused && !isExpanded) return registerVisibleTrack(trackId);
  }, [isFocused, isExpanded, trackId, registerVisibleTrack]);

  // Lets cached audio start within the tap's own event handler.
  useEffect(() => {
    void preloadUri(audioPath);
  }, [audioPath, preloadUri]);

  // Playback implies a connection, so a change of `isPlaying` retries a transcript that failed to load.
  useEffect(() => {
    if (transcriptPath) void loadCues(transcriptPath);
  }, [transcriptPath, isPlaying, loadCues]);

  return (
    <Card role="group" aria-label={t('narration.title')}>
      <YStack gap={2}>
        <PlayerHeader track={track} />
        <Timeline track={track} />
        <Controls track={track} />
      </YStack>
      {hasFailed && <OfflineNotice title={t('narration.unavailable')} onRetry={() => play(track)} />}
      {!hasFailed && transcriptPath && transcript?.status === 'failed' && (
        <OfflineNotice title={t('narration.transcriptUnavailable')} onRetry={() => void loadCues(transcriptPath)} />
      )}
      {track.needsDeviceVoice && <DeviceVoiceNotice track={track} />}
      {transcript?.status === 'loading' && <Loading label={t('narration.transcriptLoading')} />}
      {transcript?.cues && (
        <>
          <Divider />
          <Transcript
            track={track}
            cues={transcript.cues}
            isExpanded={isExpanded}
            onToggle={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
    </Card>
  );
}

export function NarrationCard({ site }: { site: Site }) {
  const track = getNarrationTrack(site, useText().language);
  return track && <Player key={track.id} track={track} />;
}
