import { CONTENT_TOPICS, type ContentTopic } from '@shared/content';

import { listSuppressedTopics, type Audience } from './audience';
import type { ContentItem } from './library';

/** The topics to lead with, then those that she should meet only when she looks for them. */
function groupTopics(audience: Audience): ContentTopic[][] {
  const trailingTopics = [...listSuppressedTopics(audience), 'loss'];
  return [
    CONTENT_TOPICS.filter((topic) => !trailingTopics.includes(topic)),
    CONTENT_TOPICS.filter((topic) => trailingTopics.includes(topic)),
  ];
}

export function listTopicsOf(items: ContentItem[], audience: Audience): ContentTopic[] {
  return groupTopics(audience)
    .flat()
    .filter((topic) => items.some((item) => item.topic === topic));
}

/** Alternates topics, so the first screen shows the range. In a topic, her age band comes first. */
export function sortForBrowsing<Item extends ContentItem>(
  items: Item[],
  audience: Audience,
): Item[] {
  function getSortKey(item: Item): string {
    return `${item.ageBands.includes(audience.ageBand) ? 0 : 1}${item.id}`;
  }
  const sorted = [...items].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
  return groupTopics(audience).flatMap((topics) =>
    topics
      .flatMap((topic, topicIndex) =>
        sorted
          .filter((item) => item.topic === topic)
          .map((item, index) => ({ item, rank: index * topics.length + topicIndex })),
      )
      .sort((first, second) => first.rank - second.rank)
      .map(({ item }) => item),
  );
}
