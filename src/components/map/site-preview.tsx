import X from 'lucide-react-native/icons/x';
import { useDistance } from '@/hooks/use-distance';
import { useOpenStatus } from '@/hooks/use-open-status';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { scheduleOf } from '@/lib/hours';
import { PictureRow } from '../explore/picture-row';
import { useShortVerdict } from '../route/use-short-verdict';
import { SaveButton } from '../site/save-button';
import { useAccessBadge } from '../site/use-access-badge';
import { Badge } from '../ui/badge';
import { IconButton } from '../ui/button';
import { Text } from '../ui/text';

export function SitePreview({ site, onClose }: { site: Site; onClose(): void }) {
  const { t } = useText();
  const distance = useDistance(site);
  const status = useOpenStatus(scheduleOf(site));
  const badge = useAccessBadge(site, 1);
  const verdict = useShortVerdict(site);
  const subtitle = [t(`siteType.${site.type}`), distance].filter(Boolean);

  return (
    <PictureRow
      site={site}
      facts={[...subtitle, status?.label, badge.label, verdict?.label]}
      actions={
        <>
          <SaveButton site={site} />
          <IconButton icon={X} tone="muted" label={t('common.close')} onPress={onClose} />
        </>
      }
    >
      <Text variant="small" tone="muted" marginTop={-2}>
        {subtitle.join(' · ')}
        {status && ' · '}
        {status && (
          <Text variant="small" strong tone={status.open ? 'good' : 'bad'}>
            {status.label}
          </Text>
        )}
      </Text>
      <Badge {...badge} />
      {verdict && <Badge {...verdict} />}
    </PictureRow>
  );
}
