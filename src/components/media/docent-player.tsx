import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { getCaptionLanguages, useCaptions } from '@/hooks/use-captions';
import { useText } from '@/hooks/use-text';
import { useVideoPlayback } from '@/hooks/use-video-playback';
import { cueIndexAt } from '@/lib/transcript';
import type { Language } from '@/lib/vocabulary';
import { Section } from '../ui/card';
import { Segmented } from '../ui/segmented';
import { Text } from '../ui/text';
import { CaptionBar } from './caption-bar';
import { DocentVideo } from './docent-video';
import { PlayerModal, type PlayerProps } from './player-modal';
import { TranscriptList } from './video-transcript';

export function DocentPlayer({ site, path, attribution, onClose }: PlayerProps) {
  const { t } = useText();
  const playback = useVideoPlayback(path);
  const { requestId, request, positionS, loadVideo, seek, play } = playback;
  const [selectedTrack, setSelectedTrack] = useState<Language | 'off'>();
  const areCaptionsOff = selectedTrack === 'off';
  const captions = useCaptions(site, areCaptionsOff ? undefined : selectedTrack);
  const { language, cues = [] } = captions;

  function playFrom(startS: number) {
    seek(startS);
    play();
  }

  function handleRetry() {
    loadVideo();
    captions.reloadCues();
  }

  const panel = language ? (
    <>
      <Section title={t('video.captions')}>
        <Segmented
          role="radio"
          label={t('video.captions')}
          options={[...getCaptionLanguages(site), 'off' as const].map((value) => ({
            value,
            label: t(`video.captionTrack.${value}`),
          }))}
          value={areCaptionsOff ? 'off' : language}
          onChange={setSelectedTrack}
        />
      </Section>
      <Section title={t('video.transcript')}>
        <TranscriptList captions={captions} activeIndex={cueIndexAt(cues, positionS)} onSelect={playFrom} />
      </Section>
    </>
  ) : (
    <Text paddingHorizontal={4}>{t('video.noCaptions')}</Text>
  );

  return (
    <PlayerModal
      site={site}
      title={t('video.docent')}
      attribution={attribution}
      playback={playback}
      aspectRatio={16 / 9}
      caption={language && !areCaptionsOff && <CaptionBar cues={cues} language={language} positionS={positionS} />}
      panel={panel}
      onRetry={handleRetry}
      onClose={onClose}
    >
      <YStack aria-hidden flex={1}>
        {request && <DocentVideo key={requestId} request={request} />}
      </YStack>
    </PlayerModal>
  );
}
