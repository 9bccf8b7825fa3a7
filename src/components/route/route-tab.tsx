import type { Site } from '@/lib/catalogue';

export function RouteTab(_props: { site: Site }) {
  return null;
}
