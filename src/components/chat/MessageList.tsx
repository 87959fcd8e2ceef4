import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useNow';
import { capitalizeFirstLetter } from '@/lib/dateFormatter';
import { getLocalDate, getLocalInstant } from '@/lib/dates';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** Beyond this distance from the latest message, a new one does not move what she is reading. */
const AUTOSCROLL_THRESHOLD_DP = 160;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD_DP };

export interface ChatItem {
  id: string;
  /** ISO instant. */
  sentAt: string;
  /** The list scrolls to its end when the user's own item is appended. */
  isOwn?: boolean;
}

interface MessageListProps<Item extends ChatItem> {
  /** Oldest first. */
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
  /** Shown above the oldest item. */
  header?: ReactNode;
  /** Shown under the latest item. */
  footer?: ReactNode;
}

function DaySeparator({ instant }: { instant: string }): ReactElement {
  const day = useDateFormatter().formatRelativeDay(instant, getLocalInstant(useToday()));
  return (
    <AppText variant="secondary" isCentered style={styles.day}>
      {capitalizeFirstLetter(day)}
    </AppText>
  );
}

/** The list is inverted, so it opens on the latest item and renders only those near the viewport. */
export function MessageList<Item extends ChatItem>({
  items,
  renderItem,
  header,
  footer,
}: MessageListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<Item>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const latestFirstItems = useMemo(() => [...items].reverse(), [items]);
  const latestOwnId = latestFirstItems[0]?.isOwn ? latestFirstItems[0].id : null;

  useEffect(() => {
    if (latestOwnId) {
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [latestOwnId]);

  function renderRow({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const previousItem = latestFirstItems[index + 1];
    const startsDay =
      !previousItem || getLocalDate(previousItem.sentAt) !== getLocalDate(item.sentAt);
    return (
      <View style={styles.row}>
        {startsDay && <DaySeparator instant={item.sentAt} />}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={t('chat.messages')}
        tabIndex={0}
        data={latestFirstItems}
        keyExtractor={(item) => item.id}
        renderItem={renderRow}
        ListHeaderComponent={<View style={styles.edge}>{footer}</View>}
        ListFooterComponent={<View style={styles.edge}>{header}</View>}
        initialNumToRender={12}
        windowSize={7}
        maintainVisibleContentPosition={isScrolledBack ? SCROLL_ANCHOR : undefined}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD_DP)
        }
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.showLatest}>
          <IconButton
            icon="chevrons-down"
            label={t('chat.showLatest')}
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // In an inverted list, `flex-end` keeps a short thread at the top of the screen.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.lg },
  row: { paddingVertical: SPACING.xs },
  edge: { paddingVertical: SPACING.xs, gap: SPACING.sm },
  day: { paddingVertical: SPACING.sm },
  showLatest: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
});
