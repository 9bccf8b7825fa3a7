import { readFileSync } from 'node:fs';
import { CalendarCheck } from 'lucide-static';
import satori from 'satori';
import sharp from 'sharp';
import { FAREWELL } from '../sentences';
import type { Slide, SlideOf } from '../storyboard';
import { FeaturesSlide, HazardsSlide } from './access';
import { IslandSlide } from './island';
import { Card, COLOURS, CornerLabel, Frame, FRAME, Icon, Label, MARGIN, Row, Words } from './parts';
import { NoRouteSlide, RouteSlide } from './route';

const pretendard = (style: string, weight: 500 | 700) => ({
  name: 'Pretendard',
  weight,
  data: readFileSync(require.resolve(`pretendard/dist/public/static/Pretendard-${style}.otf`)),
});
const FONTS = [pretendard('Medium', 500), pretendard('Bold', 700)];

/** The only slide that lets the cover show through. */
const TitleSlide = ({ name }: SlideOf<'title'>) => (
  <Frame background="transparent" padding={`34px ${MARGIN}px`} justifyContent="flex-end" alignItems="flex-start">
    <Card padding="16px 36px 20px">
      <Words text={name} size={name.en.length > 22 ? 54 : 64} />
      <Label padding="6px 0 0" fontSize={28} />
    </Card>
  </Frame>
);

const FarewellSlide = () => (
  <Frame background={COLOURS.accent} color={COLOURS.onAccent} alignItems="center" justifyContent="center" gap={40}>
    <Icon shape={CalendarCheck} size={130} colour={COLOURS.onAccent} />
    <Words text={FAREWELL} size={60} alignItems="center" rowGap={12} />
    <Row fontWeight={700} color={COLOURS.accentTint}>
      Jeongnang 정낭
    </Row>
    <CornerLabel />
  </Frame>
);

function layOut(slide: Slide) {
  switch (slide.kind) {
    case 'title':
      return <TitleSlide {...slide} />;
    case 'island':
      return <IslandSlide {...slide} />;
    case 'features':
      return <FeaturesSlide {...slide} />;
    case 'hazards':
      return <HazardsSlide {...slide} />;
    case 'route':
      return <RouteSlide {...slide} />;
    case 'noRoute':
      return <NoRouteSlide {...slide} />;
    case 'farewell':
      return <FarewellSlide />;
  }
}

/** Gives a PNG. Satori turns the text into outlines, so the machine's own fonts play no part. */
export async function drawSlide(slide: Slide, cover: Buffer): Promise<Buffer> {
  const svg = Buffer.from(await satori(layOut(slide), { ...FRAME, fonts: FONTS }));
  const picture =
    slide.kind === 'title'
      ? sharp(cover)
          .autoOrient()
          .resize(FRAME)
          .flatten({ background: COLOURS.card })
          .composite([{ input: svg }])
      : sharp(svg);
  return picture.png({ compressionLevel: 1 }).toBuffer();
}
