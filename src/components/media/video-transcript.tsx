import { YStack } from '@tamagui/stacks';
import { useCaptions, type Captions } from '@/hooks/use-captions';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { RADIUS } from '@/tamagui.config';
import { Button } from '../ui/button';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';

function TranscriptPlaceholder({ captions: { hasFailed, reloadCues } }: { captions: Captions }) {
  const { t } = useText();
  return (
    <YStack alignItems="flex-start" gap={8}>
      <Text tone="muted">{t(hasFailed ? 'video.transcriptUnavailable' : 'video.loadingTranscript')}</Text>
      {hasFailed && <Button kind="tinted" label={t('video.reloadTranscript')} onPress={reloadCues} />}
    </YStack>
  );
}

/** The captions of a docent video as running text, to read without playing it. */
export function TranscriptText({ site }: { site: Site }) {
  const captions = useCaptions(site);
  if (!captions.cues) return <TranscriptPlaceholder captions={captions} />;
  const text = captions.cues.map((cue) => (cue.opensParagraph ? '\n\n' : ' ') + cue.text).join('');
  return <Text language={captions.language}>{text.trim()}</Text>;
}

type ListProps = { captions: Captions; activeIndex: number; onSelect(positionS: number): void };

export function TranscriptList({ captions, activeIndex, onSelect }: ListProps) {
  const { t } = useText();
  const { palette } = useLook();
  if (!captions.cues) return <TranscriptPlaceholder captions={captions} />;
  return (
    <YStack>
      {captions.cues.map(({ text, startS }, index) => (
        <Tap
          key={index}
          label={text}
          accessibilityHint={t('video.playFrom')}
          accessibilityLanguage={captions.language}
          onPress={() => onSelect(startS)}
          style={{
            padding: 10,
            borderRadius: RADIUS.small,
            backgroundColor: index === activeIndex ? palette.accentTint : undefined,
          }}
        >
          <Text language={captions.language} tone={index === activeIndex ? 'ink' : 'muted'}>
            {text}
          </Text>
        </Tap>
      ))}
    </YStack>
  );
}
