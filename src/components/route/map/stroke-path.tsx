import { G, Path } from 'react-native-svg';
import { useLook } from '@/hooks/use-look';
import type { Grade } from '@/lib/route/slope';
import { STROKES } from '../looks';

/** A grade's stroke as the map draws it, for the legend and the route diagram. */
export function StrokePath({ grade, d }: { grade: Grade; d: string }) {
  const { palette } = useLook();
  const { tone, width, core } = STROKES[grade];
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={d} stroke={palette[tone]} strokeWidth={width} strokeLinecap="round" />
      {core && (
        <Path
          d={d}
          stroke={palette.card}
          strokeWidth={core.width}
          strokeDasharray={core.dash}
          strokeLinecap={core.dash ? 'butt' : 'round'}
        />
      )}
    </G>
  );
}
