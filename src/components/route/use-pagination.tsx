import { useState } from 'react';
import { useText } from '@/hooks/use-text';
import { Button } from '../ui/button';

const PAGE_SIZE = 100;

/** Limits the first render to `initialCount` items, so that its cost does not grow with the route. */
export function usePagination<T>(items: T[], initialCount: number) {
  const { t } = useText();
  const [pageCount, setPageCount] = useState(0);
  // A single extra item takes no more room than the button would.
  const visibleItems = items.length === initialCount + 1 ? items : items.slice(0, initialCount + pageCount * PAGE_SIZE);
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleItems.length);
  const moreButton = nextCount > 0 && (
    <Button kind="plain" label={t('route.more', { total: nextCount })} onPress={() => setPageCount(pageCount + 1)} />
  );
  return { visibleItems, moreButton };
}
