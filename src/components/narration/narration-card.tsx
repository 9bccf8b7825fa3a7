import type { Site } from '@/lib/catalogue';

export function NarrationCard(_props: { site: Site }) {
  return null;
}
