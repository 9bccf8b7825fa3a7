import { isWeb, Text as BaseText, type GetProps } from '@tamagui/core';
import { useLook } from '@/hooks/use-look';
import type { ColorName } from '@/lib/palette';
import type { Language } from '@/lib/vocabulary';

export const VARIANTS = {
  poster: { size: 38, line: 48, strong: true },
  display: { size: 28, line: 36, strong: true },
  title: { size: 22, line: 29, strong: true },
  heading: { size: 18, line: 24, strong: true },
  body: { size: 16, line: 24, strong: false },
  small: { size: 14, line: 20, strong: false },
  caption: { size: 13, line: 18, strong: false },
};

export type TextProps = GetProps<typeof BaseText> & {
  variant?: keyof typeof VARIANTS;
  tone?: ColorName;
  strong?: boolean;
  /** For words in the other language, so that a screen reader changes its voice. */
  language?: Language;
};

/** All text goes through this, so that the text-size setting reaches it. The system's font size applies on top. */
export function Text({ variant = 'body', tone = 'ink', strong, language, ...props }: TextProps) {
  const { textScale } = useLook();
  const style = VARIANTS[variant];
  return (
    <BaseText
      fontFamily="$body"
      fontSize={Math.round(style.size * textScale)}
      lineHeight={Math.round(style.line * textScale)}
      fontWeight={(strong ?? style.strong) ? '600' : '400'}
      color={`$${tone}`}
      flexShrink={1}
      minWidth={0}
      {...(language && (isWeb ? { lang: language } : { accessibilityLanguage: language }))}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant={level === 1 ? 'display' : 'heading'} strong {...props} />;
}
