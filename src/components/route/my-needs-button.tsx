import { useState } from 'react';
import { useText } from '@/hooks/use-text';
import { useNeeds } from '@/store/use-needs';
import { Button } from '../ui/button';
import { MOBILITY_ICONS } from './looks';
import { NeedsSheet } from './needs-sheet';

export function MyNeedsButton() {
  const { t } = useText();
  const mobility = useNeeds()?.mobility;
  const [open, setOpen] = useState(false);
  const chosen = mobility && t(`needs.mobility.${mobility}`);
  return (
    <>
      <Button
        kind="floating"
        icon={MOBILITY_ICONS[mobility ?? 'manual']}
        label={chosen ? t('needs.chosen', { needs: chosen }) : t('needs.title')}
        text={chosen}
        onPress={() => setOpen(true)}
      />
      {open && <NeedsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
