import { XStack, YStack, type YStackProps } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useCramped } from '@/hooks/use-cramped';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { RADIUS } from '@/tamagui.config';
import { openSite } from '../site/open-site';
import { SitePicture } from '../site/site-picture';
import { Card } from '../ui/card';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';

type Props = YStackProps & {
  site: Site;
  /** What the children show, in words for a screen reader. */
  facts: (string | false | undefined)[];
  /** Controls beside the row. They are not inside it, because a screen reader cannot reach a control within one. */
  actions?: ReactNode;
};

/** A card led by a site's picture and name, which opens the site. */
export function PictureRow({ site, facts, actions, children, ...card }: Props) {
  const { local } = useText();
  const cramped = useCramped();
  const name = local(site, 'name');
  const side = cramped ? 56 : actions ? 84 : 100;
  const picture = <SitePicture site={site} size="thumbnail" width={side} height={side} borderRadius="$picture" />;
  const title = <Text variant="heading">{name}</Text>;

  return (
    <Card flexDirection={cramped ? 'column' : 'row'} padding={0} gap={0} {...card}>
      <Tap
        label={[name, ...facts].filter(Boolean).join(', ')}
        onPress={() => openSite(site.id)}
        style={{ flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: 12, padding: 10, borderRadius: RADIUS.panel }}
      >
        {!cramped && picture}
        <YStack flex={1} gap={4}>
          {cramped ? (
            <XStack alignItems="center" gap={10}>
              {picture}
              {title}
            </XStack>
          ) : (
            title
          )}
          {children}
        </YStack>
      </Tap>
      {actions && (
        <YStack flexDirection={cramped ? 'row-reverse' : 'column'} padding={4} paddingLeft={0} marginLeft={-6}>
          {actions}
        </YStack>
      )}
    </Card>
  );
}
