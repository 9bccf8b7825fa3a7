import type { Site } from '@/lib/catalogue';

export function SiteVideos(_props: { site: Site }) {
  return null;
}
