import { useMemo, type ReactElement, type ReactNode } from 'react';

import { useAudience } from '@/hooks/learn/useAudience';
import { useLibrary } from '@/hooks/learn/useLibrary';
import { useToday } from '@/hooks/useNow';
import { listArticles } from '@/lib/learn/library';
import { selectFeaturedArticle } from '@/lib/learn/selectFeaturedArticle';

import { AnnouncementsLink } from './AnnouncementsLink';
import { ContentRow } from './ContentRow';
import { EmptyLibraryView } from './EmptyLibraryView';
import { FeaturedCard } from './FeaturedCard';
import { TopicList } from './TopicList';

export function ReadSection({ header }: { header?: ReactNode }): ReactElement {
  const { items } = useLibrary().library;
  const articles = useMemo(() => listArticles(items), [items]);
  const featuredArticle = selectFeaturedArticle(articles, useAudience(), useToday());
  if (articles.length === 0) {
    return <EmptyLibraryView subject="read" />;
  }
  return (
    <TopicList
      items={articles}
      header={
        <>
          {header}
          {featuredArticle && <FeaturedCard article={featuredArticle} />}
          <AnnouncementsLink />
        </>
      }
      renderItem={(article) => <ContentRow item={article} />}
    />
  );
}
