import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent, ScrollViewProps } from 'react-native';

/** Beyond this distance from the latest item, a new one does not move what she is reading. */
const AUTOSCROLL_THRESHOLD_DP = 160;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD_DP };

type MeasuredView = 'list' | 'footer' | 'latestRow';

interface ThreadScroll {
  isScrolledBack: boolean;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'maintainVisibleContentPosition'>;
  scrollToEnd(): void;
  recordHeight(view: MeasuredView, event: LayoutChangeEvent): void;
}

/** Follows the latest item of an inverted list, where offset 0 is the end of the thread. */
export function useThreadScroll<Item extends { id: string; isOwn?: boolean }>(
  list: RefObject<FlatList<Item> | null>,
  latestItem: Item | undefined,
): ThreadScroll {
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const heights = useRef<Partial<Record<MeasuredView, number>>>({});
  const revealedId = useRef<string>(undefined);
  const latestOwnId = latestItem?.isOwn ? latestItem.id : null;

  useEffect(() => {
    if (latestOwnId) {
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [list, latestOwnId]);

  /** Scrolls to a received item, and to its first line when it is taller than the viewport. */
  function recordHeight(view: MeasuredView, { nativeEvent }: LayoutChangeEvent): void {
    heights.current[view] = nativeEvent.layout.height;
    const { list: listHeight, footer: footerHeight, latestRow: rowHeight } = heights.current;
    if (!listHeight || footerHeight === undefined || rowHeight === undefined) {
      return;
    }
    const offset = Math.max(0, footerHeight + rowHeight - listHeight);
    if (!latestOwnId && !isScrolledBack && revealedId.current !== latestItem?.id) {
      list.current?.scrollToOffset({ offset, animated: false });
    }
    revealedId.current = latestItem?.id;
    heights.current.latestRow = undefined;
  }

  return {
    isScrolledBack,
    scrollProps: {
      maintainVisibleContentPosition: isScrolledBack ? SCROLL_ANCHOR : undefined,
      onScroll: ({ nativeEvent }) =>
        setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD_DP),
    },
    scrollToEnd: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    recordHeight,
  };
}
