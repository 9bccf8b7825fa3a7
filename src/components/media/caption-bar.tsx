import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLook } from '@/hooks/use-look';
import { getCaptionAt } from '@/lib/captions';
import type { Cue } from '@/lib/transcript';
import type { Language } from '@/lib/vocabulary';
import { GUTTER } from '@/tamagui.config';
import { Text, VARIANTS } from '../ui/text';

/** The fraction of a line that text fills after word wrapping, with a margin for the width estimate. */
const LINE_FILL_RATIO = 0.82;
const TABLET_MIN_SIDE = 600;

type Props = { cues: readonly Cue[]; language: Language; positionS: number };

/** Captions go below the video, where they hide none of its text. A fixed line count keeps the layout from shifting. */
export function CaptionBar({ cues, language, positionS }: Props) {
  const window = useWindowDimensions();
  const scale = useLook().textScale * window.fontScale;
  const [measuredWidth, setMeasuredWidth] = useState(0);

  const variant = Math.min(window.width, window.height) >= TABLET_MIN_SIDE ? 'title' : 'body';
  const lineCount = window.width > window.height ? 2 : 3;
  const lineWidthEm = (measuredWidth || window.width) / (VARIANTS[variant].size * scale);
  return (
    <View
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
      style={{
        minHeight: lineCount * Math.ceil(VARIANTS[variant].line * scale),
        marginHorizontal: GUTTER,
        marginVertical: 8,
        justifyContent: 'center',
      }}
    >
      <Text testID="caption" variant={variant} strong language={language} textAlign="center">
        {getCaptionAt(cues, positionS, lineCount * lineWidthEm * LINE_FILL_RATIO)}
      </Text>
    </View>
  );
}
