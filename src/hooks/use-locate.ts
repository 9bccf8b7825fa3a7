import { useServices } from '@/services/context';
import { useNotice } from '@/store/use-notice';
import { usePosition } from '@/store/use-position';

/** For when the traveller wants a position that the app lacks: asks for it with the reason, or says why not. */
export function useLocate(): () => void {
  const { links } = useServices();
  const notify = useNotice((state) => state.show);
  const permission = usePosition((state) => state.permission);
  const whereabouts = usePosition((state) => state.whereabouts);
  const ask = usePosition((state) => state.ask);

  return () => {
    if (permission === 'blocked') {
      const { openSettings } = links;
      if (openSettings)
        notify({ message: 'location.blocked', action: { label: 'common.settings', run: openSettings } });
      else notify({ message: 'location.blockedInBrowser' });
    } else if (permission !== 'granted') {
      notify({ message: 'location.reason', action: { label: 'location.allow', run: ask } });
    } else if (whereabouts !== 'island') {
      if (whereabouts === 'unavailable') void ask();
      notify({ message: `location.${whereabouts}` });
    }
  };
}
