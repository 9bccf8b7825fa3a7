import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePermission } from '@/hooks/use-permission';
import { useText } from '@/hooks/use-text';
import { useServices } from '@/services/context';
import { isRefused } from '@/services/permission';
import { useNotice } from '@/store/use-notice';
import { IconButton } from '../ui/button';
import { VoiceSheet } from './voice-sheet';

export function VoiceButton() {
  const { t } = useText();
  const { permission, requestPermission } = usePermission(useServices().speech);
  const showNotice = useNotice((state) => state.show);
  const [open, setOpen] = useState(false);

  async function startVoiceSearch() {
    Keyboard.dismiss();
    const result = permission === 'granted' ? permission : await requestPermission();
    if (isRefused(result)) showNotice({ message: 'voice.off' });
    setOpen(result === 'granted');
  }

  if (permission === null || isRefused(permission)) return null;
  return (
    <>
      <IconButton icon={Mic} tone="accent" label={t('voice.start')} onPress={startVoiceSearch} />
      {open && <VoiceSheet onClose={() => setOpen(false)} />}
    </>
  );
}
