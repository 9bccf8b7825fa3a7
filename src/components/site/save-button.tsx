import Heart from 'lucide-react-native/icons/heart';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { useServices } from '@/services/context';
import { useFavourites } from '@/store/use-favourites';
import { TARGET } from '@/tamagui.config';
import { IconButton } from '../ui/button';

export function SaveButton({ site, floating }: { site: Site; floating?: boolean }) {
  const { t, local } = useText();
  const { announce } = useServices();
  const saved = useFavourites(({ favourites }) => favourites.some(({ siteId }) => siteId === site.id));
  const save = useFavourites((state) => state.save);
  const remove = useFavourites((state) => state.remove);
  const name = local(site, 'name');

  function toggle() {
    if (saved ? remove(site.id) : save(site)) announce(t(saved ? 'favourite.removed' : 'favourite.saved', { name }));
  }

  return (
    <IconButton
      kind={floating ? 'floating' : 'plain'}
      size={TARGET}
      icon={Heart}
      tone="accent"
      filled={saved}
      label={t(saved ? 'favourite.remove' : 'favourite.save', { name })}
      onPress={toggle}
    />
  );
}
