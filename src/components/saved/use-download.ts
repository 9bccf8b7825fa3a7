import { useText } from '@/hooks/use-text';
import { CACHE_CAP_BYTES } from '@/lib/cache-policy';
import type { Site } from '@/lib/catalogue';
import { bytesOf, formatBytes, offlineFiles } from '@/lib/offline';
import { useGuide } from '@/store/use-catalogue';
import { useDownloads, type DownloadPhase, type DownloadScope } from '@/store/use-downloads';
import { useMediaCache } from '@/store/use-media-cache';

/** How far these sites are from working offline. Amounts are counted in files where the catalogue gives no sizes. */
export function useDownload(scope: DownloadScope, sites: readonly Site[]) {
  const { t } = useText();
  const { media } = useGuide();
  const kept = useMediaCache((state) => state.paths);
  const { [scope]: phase, start, cancel } = useDownloads((state) => state);

  const all = [...new Set(sites.flatMap((site) => offlineFiles(site)))];
  const bytes = bytesOf(all, media);
  const missing = all.filter((path) => !kept.has(path));
  const total = bytes ?? all.length;
  const left = bytes === undefined ? missing.length : (bytesOf(missing, media) ?? 0);
  const inWords = (count: number) => (bytes === undefined ? t('download.files', { count }) : formatBytes(count));

  let status: DownloadPhase | 'done' | 'tooLarge' = phase;
  if (missing.length === 0) status = 'done';
  else if (total > CACHE_CAP_BYTES) status = 'tooLarge';

  return {
    status,
    percent: Math.floor((100 * (total - left)) / (total || 1)),
    amounts: { total: inWords(total), done: inWords(total - left), left: inWords(left) },
    start: () => void start(scope, all),
    cancel: () => cancel(scope),
  };
}
