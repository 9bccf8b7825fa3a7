import { createFont, createTamagui, isWeb } from '@tamagui/core';
import { PALETTES } from '@/lib/palette';

export const FONT_FAMILY = isWeb ? 'Pretendard, system-ui, sans-serif' : 'Pretendard';
/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
export const GUTTER = 16;
export const READABLE_WIDTH = 680;
export const RADIUS = { small: 12, picture: 14, panel: 20, sheet: 28, pill: 999 };
export const SHADOW = { card: '0 1px 3px rgba(23,36,42,0.08)', floating: '0 3px 14px rgba(23,36,42,0.16)' };

export const tamaguiConfig = createTamagui({
  fonts: { body: createFont({ family: FONT_FAMILY, size: { true: 16 } }) },
  tokens: {
    radius: { ...RADIUS, true: RADIUS.panel },
    space: { gutter: GUTTER, true: GUTTER },
    size: { target: TARGET, readable: READABLE_WIDTH, true: TARGET },
    zIndex: { true: 0 },
  },
  themes: PALETTES,
  settings: { defaultFont: 'body', disableSSR: true, styleCompat: 'react-native', defaultPosition: 'relative' },
});

type Config = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui learns the tokens by this merge
  interface TamaguiCustomConfig extends Config {}
}
