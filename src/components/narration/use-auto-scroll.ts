import { useEffect, useEffectEvent, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useForeground } from '@/hooks/use-foreground';
import { useLook } from '@/hooks/use-look';

/**
 * Keeps the row at `activeIndex` in a scroll view's viewport. While the user has scrolled that row out of view, an
 * advance to the next row does not scroll, and any other change of `activeIndex` does.
 */
export function useAutoScroll(activeIndex: number, viewportHeight: number) {
  const { reduceMotion } = useLook();
  const isForeground = useForeground();
  const scrollViewRef = useRef<ScrollView>(null);
  // Offsets are summed from heights, because browsers report no layout event for a row that only moves.
  const rowHeights = useRef<number[]>([]);
  const scrollOffset = useRef(0);
  const previousIndex = useRef(activeIndex);
  const isSuspended = useRef(false);

  const getRowTop = (index: number) =>
    rowHeights.current.slice(0, Math.max(index, 0)).reduce((sum, height) => sum + height, 0);

  /** Aligns the viewport with the top of a row: the previous one, if it fits together with the active one. */
  function scrollToActiveRow() {
    if (isSuspended.current) return;
    const previousTop = getRowTop(activeIndex - 1);
    const bothRowsFit = getRowTop(activeIndex + 1) - previousTop <= viewportHeight;
    scrollViewRef.current?.scrollTo({ y: bothRowsFit ? previousTop : getRowTop(activeIndex), animated: !reduceMotion });
  }

  const updateScrollPosition = useEffectEvent(() => {
    const isPreviousRowVisible =
      getRowTop(activeIndex) > scrollOffset.current &&
      getRowTop(activeIndex - 1) < scrollOffset.current + viewportHeight;
    isSuspended.current = activeIndex > 0 && activeIndex === previousIndex.current + 1 && !isPreviousRowVisible;
    previousIndex.current = activeIndex;
    scrollToActiveRow();
  });
  // Scroll animations do not run in the background, so a return to the foreground scrolls again.
  useEffect(() => updateScrollPosition(), [activeIndex, isForeground, viewportHeight]);

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    scrollOffset.current = nativeEvent.contentOffset.y;
  };

  function setRowHeight(index: number, height: number) {
    rowHeights.current[index] = height;
    if (index <= activeIndex) scrollToActiveRow();
  }

  return { scrollViewRef, handleScroll, setRowHeight };
}
