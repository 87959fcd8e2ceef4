import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useThreadScroll } from '@/hooks/chat/useThreadScroll';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useNow';
import { capitalizeFirstLetter } from '@/lib/dateFormatter';
import { getLocalDate, getLocalInstant } from '@/lib/dates';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface ChatItem {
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
  const latestFirstItems = useMemo(() => [...items].reverse(), [items]);
  const { isScrolledBack, scrollProps, scrollToEnd, recordHeight } = useThreadScroll(
    list,
    items.at(-1),
  );

  function renderRow({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const previousItem = latestFirstItems[index + 1];
    const startsDay =
      !previousItem || getLocalDate(previousItem.sentAt) !== getLocalDate(item.sentAt);
    return (
      <View
        style={styles.row}
        onLayout={index === 0 ? (event) => recordHeight('latestRow', event) : undefined}
      >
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
        ListHeaderComponent={
          <View style={styles.edge} onLayout={(event) => recordHeight('footer', event)}>
            {footer}
          </View>
        }
        ListFooterComponent={<View style={styles.edge}>{header}</View>}
        initialNumToRender={12}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        {...scrollProps}
        onLayout={(event) => recordHeight('list', event)}
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.showLatest}>
          <IconButton icon="chevrons-down" label={t('chat.showLatest')} onPress={scrollToEnd} />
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
