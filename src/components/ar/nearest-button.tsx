import { useState } from 'react';
import { useText } from '@/hooks/use-text';
import { Button } from '../ui/button';
import { FACILITY_ICONS } from '../ui/symbols';
import { NearestSheet } from './nearest-sheet';

export function NearestButton() {
  const { t } = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="floating"
        icon={FACILITY_ICONS.toilet}
        label={t('nearest.title.toilet')}
        onPress={() => setOpen(true)}
      />
      {open && <NearestSheet onClose={() => setOpen(false)} />}
    </>
  );
}
