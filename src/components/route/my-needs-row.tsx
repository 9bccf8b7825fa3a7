import { useState } from 'react';
import { useText } from '@/hooks/use-text';
import { useNeeds } from '@/store/use-needs';
import { LinkRow } from '../ui/row';
import { MOBILITY_ICONS } from './looks';
import { NeedsSheet } from './needs-sheet';

export function MyNeedsRow() {
  const { t } = useText();
  const mobility = useNeeds()?.mobility;
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={MOBILITY_ICONS[mobility ?? 'manual']}
        title={t('needs.title')}
        detail={mobility ? t(`needs.mobility.${mobility}`) : t('needs.notChosen')}
        onPress={() => setOpen(true)}
      />
      {open && <NeedsSheet onClose={() => setOpen(false)} />}
    </>
  );
}
