import { useIsFocused } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useState } from 'react';
import { getCaptionLanguages } from '@/hooks/use-captions';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { useGuide } from '@/store/use-catalogue';
import { SitePicture } from '../site/site-picture';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { DocentPlayer } from './docent-player';
import { PanoramaDescription } from './panorama-description';
import { PanoramaPlayer } from './panorama-player';
import { PanoramaPoster } from './panorama-poster';
import type { PlayerProps } from './player-modal';
import { TextAlternative, VideoCard } from './video-card';
import { TranscriptText } from './video-transcript';

type VideoKind = 'video360' | 'docentVideo';

export function SiteVideos({ site }: { site: Site }) {
  const { t, local } = useText();
  const { media } = useGuide();
  const isFocused = useIsFocused();
  const [openKind, setOpenKind] = useState<VideoKind>();
  // A player is a modal, which would otherwise cover the screen that a deep link opens.
  if (!isFocused && openKind) setOpenKind(undefined);

  function getAttribution(kind: VideoKind, path: string) {
    const credit = media?.[path]?.credit;
    if (credit) return t('video.credit', { credit });
    return site[kind]?.illustrated ? t(`video.illustrated.${kind}`) : undefined;
  }

  function getPlayerProps(kind: VideoKind, path: string | null): PlayerProps | undefined {
    if (path === null) return undefined;
    return { site, path, attribution: getAttribution(kind, path), onClose: () => setOpenKind(undefined) };
  }

  const panorama = getPlayerProps('video360', site.video360Path);
  const docent = getPlayerProps('docentVideo', site.docentVideoPath);
  const description = site.video360 && local(site.video360, 'description');
  const cover = media?.[site.photoPath];

  return (
    <>
      {panorama && (
        <VideoCard
          icon={Rotate3d}
          title={t('video.panorama')}
          attribution={panorama.attribution}
          poster={<PanoramaPoster site={site} />}
          onOpen={() => setOpenKind('video360')}
        >
          {description ? (
            <TextAlternative label={t('video.readDescription')}>
              <PanoramaDescription text={description} />
            </TextAlternative>
          ) : null}
        </VideoCard>
      )}
      {docent && (
        <VideoCard
          icon={Play}
          title={t('video.docent')}
          attribution={docent.attribution}
          poster={<SitePicture aria-hidden site={site} size="header" aspectRatio={16 / 9} />}
          onOpen={() => setOpenKind('docentVideo')}
        >
          {getCaptionLanguages(site).length > 0 && (
            <TextAlternative label={t('video.readTranscript')}>
              <TranscriptText site={site} />
            </TextAlternative>
          )}
        </VideoCard>
      )}
      {!panorama && !docent && (
        <Card>
          <Text tone="muted">{t('video.none')}</Text>
        </Card>
      )}
      {cover && (
        <Text variant="caption" tone="muted" paddingHorizontal={4}>
          {cover.credit ? t('video.photoCredit', { credit: cover.credit }) : t('video.illustrated.cover')}
        </Text>
      )}
      {openKind === 'video360' && panorama && <PanoramaPlayer key={panorama.path} {...panorama} />}
      {openKind === 'docentVideo' && docent && <DocentPlayer key={docent.path} {...docent} />}
    </>
  );
}
