import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { CardList } from '@/components/CardList';
import { useAudience } from '@/hooks/learn/useAudience';
import { useLibraryRefresh } from '@/hooks/learn/useLibrary';
import { getItemKey, type ContentItem } from '@/lib/learn/library';
import { listTopicsOf, sortForBrowsing } from '@/lib/learn/sortForBrowsing';

import { LibraryNotice } from './LibraryNotice';
import { TopicFilter } from './TopicFilter';

interface TopicListProps<Item> {
  items: Item[];
  /** Shown above the topics. */
  header?: ReactNode;
  renderItem(item: Item): ReactElement;
}

/** A list filtered by the route's `topic` parameter. */
export function TopicList<Item extends ContentItem>({
  items,
  header,
  renderItem,
}: TopicListProps<Item>): ReactElement {
  const router = useRouter();
  const params = useLocalSearchParams();
  const audience = useAudience();
  const refresh = useLibraryRefresh();
  const topics = listTopicsOf(items, audience);
  const selectedTopic = topics.find((topic) => topic === params.topic) ?? 'all';
  const visibleItems = useMemo(
    () =>
      sortForBrowsing(items, audience).filter(
        (item) => selectedTopic === 'all' || item.topic === selectedTopic,
      ),
    [items, audience, selectedTopic],
  );

  return (
    <CardList
      data={visibleItems}
      keyExtractor={getItemKey}
      renderItem={({ item }) => renderItem(item)}
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      header={
        <>
          <LibraryNotice />
          {header}
          <TopicFilter
            topics={topics}
            value={selectedTopic}
            onChange={(topic) => router.setParams({ topic })}
          />
        </>
      }
    />
  );
}
