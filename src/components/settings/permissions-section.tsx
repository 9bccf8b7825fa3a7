import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import { usePermission } from '@/hooks/use-permission';
import { useText } from '@/hooks/use-text';
import { useServices } from '@/services/context';
import type { Permission } from '@/services/permission';
import { useNotice } from '@/store/use-notice';
import { usePosition } from '@/store/use-position';
import { Badge } from '../ui/badge';
import { RowCard, Section } from '../ui/card';
import { Row } from '../ui/row';
import { VALUE_LOOKS } from '../ui/symbols';
import { Footnote, RowButton, RowNote } from './row-parts';

const ICONS = { position: MapPin, camera: Camera, speech: Mic };
const LOOKS = {
  undetermined: VALUE_LOOKS.unknown,
  granted: VALUE_LOOKS.yes,
  denied: VALUE_LOOKS.no,
  blocked: VALUE_LOOKS.no,
};

type Props = { kind: keyof typeof ICONS; permission: Permission | null; requestPermission(): Promise<Permission> };

function PermissionRow({ kind, permission, requestPermission }: Props) {
  const { t } = useText();
  const { links, announce } = useServices();
  const notify = useNotice((state) => state.show);
  const name = t(`permissions.name.${kind}`);
  const mayAsk = permission === 'undetermined' || permission === 'denied';
  const action = t(mayAsk ? 'permissions.allow' : 'permissions.openSettings');

  async function change() {
    if (mayAsk) announce(`${name}: ${t(`permissions.state.${await requestPermission()}`)}`);
    else await links.openSettings?.().catch(() => notify({ message: 'errors.noApp' }));
  }

  return (
    <Row
      icon={ICONS[kind]}
      title={name}
      end={permission && <Badge {...LOOKS[permission]} label={t(`permissions.state.${permission}`)} />}
    >
      <RowNote>{t(`permissions.use.${kind}`)}</RowNote>
      {permission === 'blocked' && !links.openSettings && <RowNote>{t('permissions.inBrowser')}</RowNote>}
      {permission && (mayAsk || links.openSettings) && (
        <RowButton text={action} label={`${action}: ${name}`} onPress={change} />
      )}
    </Row>
  );
}

export function PermissionsSection() {
  const { t } = useText();
  const services = useServices();
  const camera = usePermission(services.camera);
  const speech = usePermission(services.speech);
  const location = usePosition((state) => state.permission);
  const askForLocation = usePosition((state) => state.ask);
  return (
    <Section title={t('permissions.title')}>
      <RowCard>
        <PermissionRow kind="position" permission={location} requestPermission={askForLocation} />
        <PermissionRow kind="camera" {...camera} />
        <PermissionRow kind="speech" {...speech} />
      </RowCard>
      <Footnote>{t('permissions.optional')}</Footnote>
    </Section>
  );
}
