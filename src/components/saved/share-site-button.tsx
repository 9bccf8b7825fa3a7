import type { Site } from '@/lib/catalogue';

export function ShareSiteButton(_props: { site: Site }) {
  return null;
}
