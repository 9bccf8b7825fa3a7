import { useEffect } from 'react';
import { useServices } from '@/services/context';
import { useMediaCache } from '@/store/use-media-cache';
import { usePictures } from '@/store/use-pictures';

/** The downloaded picture where there is one, and else the backend's. Undefined while that is being found out. */
export function usePictureUri(path: string): string | undefined {
  const { api } = useServices();
  const kept = useMediaCache(({ ready, paths, isLikelyCached }) =>
    ready || !isLikelyCached(path) ? paths.has(path) : undefined,
  );
  const locate = usePictures((state) => state.locate);

  useEffect(() => {
    if (kept !== undefined) void locate(path);
  }, [kept, locate, path]);

  return usePictures(({ uris }) => (kept === false ? api.publicUrl(path) : uris.get(path)));
}
