import type { ComponentProps } from 'react';
import type { Site } from '@/lib/catalogue';
import type { Badge } from '../ui/badge';

export function useShortVerdict(_site: Site): ComponentProps<typeof Badge> | undefined {
  return undefined;
}
