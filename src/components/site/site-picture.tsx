import { YStack, type YStackProps } from '@tamagui/stacks';
import { Image } from 'expo-image';
import { useState } from 'react';
import { usePictureUri } from '@/hooks/use-picture-uri';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { Icon } from '../ui/icon';
import { SITE_TYPE_ICONS } from '../ui/symbols';

type Props = YStackProps & { site: Site; size: 'thumbnail' | 'header' };

/** A thumbnail sits beside the site's name, so only a header is described to screen readers. */
export function SitePicture({ site, size, children, ...frame }: Props) {
  const { local } = useText();
  const path = size === 'thumbnail' ? (site.thumbnailPath ?? site.photoPath) : site.photoPath;
  const uri = usePictureUri(path);
  const [failedUri, setFailedUri] = useState<string>();
  const failed = uri !== undefined && uri === failedUri;
  const alt = size === 'header' ? (local(site, 'photoAlt') ?? local(site, 'name')) : '';
  return (
    <YStack
      overflow="hidden"
      alignItems="center"
      justifyContent="center"
      backgroundColor="$accentTint"
      style={!failed && site.photoColor ? { backgroundColor: site.photoColor } : undefined}
      {...frame}
    >
      {failed ? (
        <Icon shape={SITE_TYPE_ICONS[site.type]} size={size === 'header' ? 56 : 28} tone="accent" />
      ) : (
        <Image
          source={uri}
          recyclingKey={path}
          cachePolicy="memory-disk"
          accessible={alt !== ''}
          accessibilityLabel={alt}
          draggable={false}
          onError={() => setFailedUri(uri)}
          style={{ position: 'absolute', inset: 0 }}
        />
      )}
      {children}
    </YStack>
  );
}
