import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { localized } from '@/lib/localize';
import { Card } from '../ui/card';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

/** Always in Korean, and large enough to read from the front seat. */
export function DriverSheet({ site, onClose }: { site: Site; onClose(): void }) {
  const { t, language } = useText();
  return (
    <Sheet title={t('site.showDriver')} onClose={onClose}>
      <Card gap={16} paddingVertical={28}>
        <Text variant="title" strong={false} tone="muted" language="ko">
          {t('site.takeMeHere', { lng: 'ko' })}
        </Text>
        <Text variant="poster" language="ko">
          {localized(site, 'name', 'ko')}
        </Text>
        <Text variant="display" strong={false} language="ko">
          {localized(site, 'address', 'ko')}
        </Text>
      </Card>
      {language !== 'ko' && <Text tone="muted">{t('site.driverMeaning', { name: site.name })}</Text>}
    </Sheet>
  );
}
