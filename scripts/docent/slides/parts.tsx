import type { CSSProperties, ReactNode } from 'react';
import { PALETTES } from '../../../src/lib/palette';
import type { Bilingual } from '../../formats/common';

/** A phone shows this about 360 pt wide, so 46 px here is 13 pt there. */
export const FRAME = { width: 1280, height: 720 };
export const MARGIN = 48;
export const COLOURS = PALETTES.light;

export type Mood = 'accent' | 'good' | 'warn' | 'bad' | 'muted';
type BoxProps = CSSProperties & { children?: ReactNode };

export const Row = ({ children, ...style }: BoxProps) => (
  <div style={{ display: 'flex', boxSizing: 'border-box', alignItems: 'center', ...style }}>{children}</div>
);

export const Stack = (props: BoxProps) => <Row flexDirection="column" alignItems="stretch" {...props} />;

export const Card = (props: BoxProps) => <Stack background={COLOURS.card} borderRadius={40} {...props} />;

export function Icon({ shape, size, colour }: { shape: string; size: number; colour: string }) {
  const svg = Buffer.from(shape.replaceAll('currentColor', colour).trim()).toString('base64');
  return <img src={`data:image/svg+xml;base64,${svg}`} width={size} height={size} />;
}

export const Badge = ({ shape, label, mood }: { shape: string; label: string; mood: Mood }) => (
  <Row gap={8} padding="6px 22px 6px 16px" fontSize={44} borderRadius={40} background={COLOURS[`${mood}Tint`]}>
    <Icon shape={shape} size={44} colour={COLOURS[mood]} />
    <Row fontWeight={700} color={COLOURS[mood]}>
      {label}
    </Row>
  </Row>
);

/** English in bold with its Korean under it, or beside it when `flexDirection` is `row`. */
export const Words = ({ text, size = 46, ...style }: BoxProps & { text: Bilingual; size?: number }) => (
  <Stack columnGap={20} {...style}>
    <Row fontSize={size} fontWeight={700}>
      {text.en}
    </Row>
    <Row fontSize={Math.max(40, size * 0.7)} opacity={0.78} wordBreak="keep-all">
      {text.ko}
    </Row>
  </Stack>
);

export const NoteCard = ({ note }: { note: string }) => (
  <Card flex={1} padding="0 36px" justifyContent="center" fontSize={note.length > 150 ? 42 : 46} lineHeight={1.3}>
    {/* A non-breaking space keeps each figure with its unit. */}
    {note.replace(/(?<=\d) (?=[ck]?m\b)/g, '\u00a0')}
  </Card>
);

export const Frame = (props: BoxProps) => (
  <Stack {...FRAME} background={COLOURS.paper} color={COLOURS.ink} fontSize={46} lineHeight={1.2} {...props} />
);

export const Label = (style: BoxProps) => (
  <Row padding="6px 22px" borderRadius={30} fontSize={32} color={COLOURS.muted} background={COLOURS.card} {...style}>
    Illustrated · Synthetic voice
  </Row>
);

export const CornerLabel = () => <Label position="absolute" top={34} right={MARGIN} />;

export const Page = ({ title, children }: { title: Bilingual; children: ReactNode }) => (
  <Frame padding={`24px ${MARGIN}px ${MARGIN}px`} gap={22}>
    <Words text={title} size={60} flexDirection="row" alignItems="center" />
    {children}
    <CornerLabel />
  </Frame>
);
