import type { Dayjs } from 'dayjs';
import { useDayNames } from '@/hooks/use-day-names';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { isoDate } from '@/lib/hours';
import { localized } from '@/lib/localize';
import { APP_ADDRESS, planPath, sitePath } from '@/lib/share-links';
import { useServices } from '@/services/context';
import { useNotice } from '@/store/use-notice';
import { useVisitBadge } from './use-visit-badge';

/** Plain text that is useful without the app: the Korean in it can be shown to a driver or pasted into a map. */
export function useShare() {
  const { t, local } = useText();
  const { api, shareText } = useServices();
  const names = useDayNames();
  const visitBadge = useVisitBadge();
  const notify = useNotice((state) => state.show);

  const withKorean = (site: Site, field: 'name' | 'address') => [
    ...new Set([local(site, field), localized(site, field, 'ko')]),
  ];
  const place = (site: Site) => [withKorean(site, 'name').join(' · '), ...withKorean(site, 'address')].join('\n');
  const links = (path: string) => `${api.address}${path}\n${t('share.inApp', { link: APP_ADDRESS + path })}`;

  const send = (text: string) =>
    shareText(text).then(
      (outcome) => outcome === 'copied' && notify({ message: 'share.copied' }),
      () => notify({ message: 'share.failed' }),
    );

  function sharePlan(sites: readonly Site[], day: Dayjs) {
    const ids = sites.map(({ id }) => id);
    const stops = sites.map(
      (site, index) =>
        `${index + 1}. ${place(site)}\n${visitBadge(site, day).label}\n${api.address}${sitePath(site.id)}`,
    );
    const saveAll = `${t('share.saveAll')}\n${links(planPath(ids, isoDate(day)))}`;
    return send([t('share.heading', { date: names.date(day) }), ...stops, saveAll].join('\n\n'));
  }

  return { sharePlan, shareSite: (site: Site) => send(`${place(site)}\n${links(sitePath(site.id))}`) };
}
