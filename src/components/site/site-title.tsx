import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { Badge } from '../ui/badge';
import { Column, Wrap } from '../ui/card';
import { Heading, Text } from '../ui/text';
import { useAccessBadge } from './use-access-badge';

export function SiteTitle({ site }: { site: Site }) {
  const { t, local, language } = useText();
  const badge = useAccessBadge(site);
  const name = local(site, 'name');
  const other =
    language === 'en' ? ({ lang: 'ko', name: site.ko?.name } as const) : ({ lang: 'en', name: site.name } as const);
  return (
    <Column
      gap={6}
      paddingHorizontal="$gutter"
      paddingTop={20}
      paddingBottom={10}
      borderTopLeftRadius="$sheet"
      borderTopRightRadius="$sheet"
      backgroundColor="$paper"
    >
      <Wrap alignItems="baseline" rowGap={0}>
        <Heading level={1}>{name}</Heading>
        {other.name && other.name !== name ? (
          <Text tone="muted" language={other.lang}>
            {other.name}
          </Text>
        ) : null}
      </Wrap>
      <Text variant="small" tone="muted">
        {t(`siteType.${site.type}`)} · {local(site, 'address')}
      </Text>
      <Badge {...badge} />
    </Column>
  );
}
