import Share2 from 'lucide-react-native/icons/share-2';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { LinkRow } from '../ui/row';
import { useShare } from './use-share';

export function ShareSiteButton({ site }: { site: Site }) {
  const { t } = useText();
  const { shareSite } = useShare();
  return <LinkRow icon={Share2} title={t('share.site')} detail={t('share.siteHint')} onPress={() => shareSite(site)} />;
}
