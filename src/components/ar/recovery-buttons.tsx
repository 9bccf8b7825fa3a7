import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useText } from '@/hooks/use-text';
import { useServices } from '@/services/context';
import { Button } from '../ui/button';

export function RetryButton({ onPress }: { onPress(): void }) {
  const { t } = useText();
  return <Button icon={RotateCw} label={t('common.retry')} onPress={onPress} />;
}

/** For a blocked permission: opens the system settings, or retries in a browser, which cannot open them. */
export function UnblockButton({ onRetry }: { onRetry(): void }) {
  const { t } = useText();
  const { openSettings } = useServices().links;
  if (!openSettings) return <RetryButton onPress={onRetry} />;
  return <Button icon={Settings} label={t('ar.openSettings')} onPress={openSettings} />;
}
