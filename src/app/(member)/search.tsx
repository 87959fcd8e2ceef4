import { useRouter } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { OpenBook } from '@/components/illustrations/learn/OpenBook';
import { ContentRow } from '@/components/learn/ContentRow';
import { EmptyLibraryView } from '@/components/learn/EmptyLibraryView';
import { TopicGrid } from '@/components/learn/TopicGrid';
import { Screen, ScreenFrame } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { TextField } from '@/components/TextField';
import { useAudience } from '@/hooks/learn/useAudience';
import { useLibrary } from '@/hooks/learn/useLibrary';
import { createLibrarySearch } from '@/lib/learn/createLibrarySearch';
import { listArticles, type ContentItem } from '@/lib/learn/library';
import { listTopicsOf } from '@/lib/learn/sortForBrowsing';

const MAX_QUERY_LENGTH = 120;

function SearchResults({ results }: { results: ContentItem[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  if (results.length === 0) {
    return (
      <Card>
        <StatusView
          illustration={OpenBook}
          title={t('learn.search.empty.title')}
          message={t('learn.search.empty.message')}
          action={{
            label: t('learn.search.empty.action'),
            icon: 'message-circle',
            variant: 'tonal',
            accent: 'assistant',
            onPress: () => router.navigate('/assistant'),
          }}
        />
      </Card>
    );
  }
  return (
    <>
      <AppText variant="heading" role="heading" aria-live="polite">
        {t('learn.search.resultCount', { count: results.length })}
      </AppText>
      {results.map((item) => (
        <ContentRow key={item.id} item={item} />
      ))}
    </>
  );
}

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { items } = useLibrary().library;
  const topics = listTopicsOf(listArticles(items), useAudience());
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  // Deferred, so that the screen appears before the index is built.
  const indexedItems = useDeferredValue(items, []);
  const searchLibrary = useMemo(() => createLibrarySearch(indexedItems), [indexedItems]);
  const results = useMemo(() => searchLibrary(query), [searchLibrary, query]);
  const header = <BackHeader title={t('learn.search.title')} />;

  if (items.length === 0) {
    return (
      <ScreenFrame header={header}>
        <EmptyLibraryView subject="read" />
      </ScreenFrame>
    );
  }
  return (
    <Screen header={header}>
      <TextField
        label={t('learn.search.label')}
        hint={t('learn.search.hint')}
        placeholder={t('learn.search.placeholder')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        enterKeyHint="search"
        autoFocus
      />
      {query ? (
        <SearchResults results={results} />
      ) : (
        <>
          <AppText variant="heading" role="heading">
            {t('learn.search.topics')}
          </AppText>
          <TopicGrid
            topics={topics}
            onSelect={(topic) => router.dismissTo(`/learn?section=read&topic=${topic}`)}
          />
        </>
      )}
    </Screen>
  );
}
