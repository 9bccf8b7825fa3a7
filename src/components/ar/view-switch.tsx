import { useText } from '@/hooks/use-text';
import { AR_VIEWS, useArView } from '@/store/use-ar-view';
import { Segmented } from '../ui/segmented';

export function ViewSwitch() {
  const { t } = useText();
  const { view, update } = useArView((state) => state);
  const options = AR_VIEWS.map((value) => ({ value, label: t(`ar.views.${value}`) }));
  return (
    <Segmented
      role="tab"
      label={t('ar.views.label')}
      options={options}
      value={view}
      onChange={(value) => update({ view: value })}
    />
  );
}
