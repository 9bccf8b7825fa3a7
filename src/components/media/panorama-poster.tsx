import Svg, { Path } from 'react-native-svg';
import { useLook } from '@/hooks/use-look';
import type { Site } from '@/lib/catalogue';
import { SitePicture } from '../site/site-picture';

/** The site's cover with concave top and bottom edges, the conventional outline of a panorama. */
export function PanoramaPoster({ site }: { site: Site }) {
  const { palette } = useLook();
  return (
    <SitePicture aria-hidden site={site} size="header" aspectRatio={1.6}>
      <Svg viewBox="0 0 100 100" preserveAspectRatio="none" width="100%" height="100%" style={{ position: 'absolute' }}>
        <Path d="M0 0V2Q50 14 100 2V0ZM0 100V96Q50 84 100 96V100Z" fill={palette.inverse} />
      </Svg>
    </SitePicture>
  );
}
