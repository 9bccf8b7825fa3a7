import { XStack, YStack } from '@tamagui/stacks';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useId } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import type { NarrationTrack } from '@/lib/narration-track';
import { cueIndexAt, type Cue } from '@/lib/transcript';
import { useNarration, usePlayback } from '@/store/use-narration';
import { RADIUS } from '@/tamagui.config';
import { Button } from '../ui/button';
import { Tap } from '../ui/tap';
import { Heading, Text } from '../ui/text';
import { useAutoScroll } from './use-auto-scroll';

const COLLAPSED_HEIGHT = 190;
const FADE_HEIGHT = 22;
/** The highlight extends this far beyond the text, which stays aligned with the rest of the card. */
const HIGHLIGHT_PADDING = 8;

type SentenceProps = { track: NarrationTrack; cue: Cue; isActive: boolean; isDimmed: boolean };

function SentenceButton({ track, cue, isActive, isDimmed }: SentenceProps) {
  const { t } = useText();
  const { palette } = useLook();
  const seek = useNarration((state) => state.seek);
  const play = useNarration((state) => state.play);
  return (
    <Tap
      label={cue.text}
      accessibilityHint={t('narration.playFromHere')}
      accessibilityLanguage={track.transcriptLanguage}
      accessibilityState={{ selected: isActive }}
      aria-current={isActive}
      onPress={() => {
        seek(track, cue.startS);
        play(track);
      }}
      style={{
        justifyContent: 'center',
        paddingHorizontal: HIGHLIGHT_PADDING - 1,
        paddingVertical: 5,
        borderRadius: RADIUS.small,
        borderWidth: 1,
        borderColor: isActive ? palette.edge : 'transparent',
        backgroundColor: isActive ? palette.accentTint : 'transparent',
      }}
    >
      <Text language={track.transcriptLanguage} strong={isActive} tone={isDimmed ? 'muted' : 'ink'}>
        {cue.text}
      </Text>
    </Tap>
  );
}

/** Shows that the collapsed transcript continues below its viewport. */
function BottomFade() {
  const { palette } = useLook();
  const gradientId = useId();
  return (
    <YStack aria-hidden position="absolute" left={0} right={0} bottom={0} pointerEvents="none">
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={palette.card} stopOpacity={0} />
            <Stop offset={1} stopColor={palette.card} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={FADE_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </YStack>
  );
}

type Props = { track: NarrationTrack; cues: readonly Cue[]; isExpanded: boolean; onToggle(): void };

/** Collapsed, it scrolls with the voice. Expanded, it shows every sentence. */
export function Transcript({ track, cues, isExpanded, onToggle }: Props) {
  const { t } = useText();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const scale = useLook().textScale * fontScale;
  const activeIndex = usePlayback(track, ({ status, positionS }) =>
    status === 'playing' || positionS > 0 ? cueIndexAt(cues, positionS) : -1,
  );
  const collapsedHeight = Math.min(COLLAPSED_HEIGHT * scale, windowHeight * 0.6);
  const { scrollViewRef, handleScroll, setRowHeight } = useAutoScroll(
    activeIndex,
    isExpanded ? Infinity : collapsedHeight - FADE_HEIGHT,
  );
  const toggleText = t(isExpanded ? 'narration.showLess' : 'narration.showAll');

  return (
    <YStack
      role="group"
      aria-label={t('narration.transcript')}
      marginHorizontal={-HIGHLIGHT_PADDING}
      marginVertical={-8}
    >
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" paddingLeft={HIGHLIGHT_PADDING}>
        <Heading level={3} variant="small" tone="muted">
          {t('narration.transcript')}
        </Heading>
        <Button
          kind="plain"
          icon={isExpanded ? ChevronUp : ChevronDown}
          text={toggleText}
          label={`${t('narration.transcript')}: ${toggleText}`}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={{ flexDirection: 'row-reverse', gap: 2, paddingHorizontal: 6 }}
        />
      </XStack>
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        alwaysBounceVertical={false}
        scrollEventThrottle={100}
        onScroll={handleScroll}
        style={!isExpanded && { maxHeight: collapsedHeight }}
        contentContainerStyle={!isExpanded && { paddingBottom: FADE_HEIGHT }}
      >
        {cues.map((cue, index) => (
          <View
            key={index}
            onLayout={({ nativeEvent }) => setRowHeight(index, nativeEvent.layout.height)}
            style={{ paddingTop: isExpanded && index > 0 && cue.opensParagraph ? 14 : 0 }}
          >
            <SentenceButton
              track={track}
              cue={cue}
              isActive={index === activeIndex}
              isDimmed={activeIndex >= 0 && index !== activeIndex}
            />
          </View>
        ))}
      </ScrollView>
      {!isExpanded && <BottomFade />}
    </YStack>
  );
}
