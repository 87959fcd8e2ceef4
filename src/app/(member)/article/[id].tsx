import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BackHeader } from '@/components/Header';
import { ArticleContent } from '@/components/learn/ArticleContent';
import { ContentRow } from '@/components/learn/ContentRow';
import { MissingItemScreen } from '@/components/learn/MissingItemScreen';
import { ListenButton } from '@/components/ListenButton';
import { Screen } from '@/components/Screen';
import { UrgentHelpButton } from '@/components/urgentHelp/UrgentHelpButton';
import { useLibrary } from '@/hooks/learn/useLibrary';
import { getSpokenText } from '@/lib/learn/contentText';
import { listArticles, listRelatedArticles } from '@/lib/learn/library';

export default function ArticleScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const articles = listArticles(useLibrary().library.items);
  const article = articles.find((candidate) => candidate.id === id);
  if (!article) {
    return <MissingItemScreen />;
  }
  const relatedArticles = listRelatedArticles(articles, article);
  return (
    <Screen
      header={<BackHeader title={t('learn.sections.read')} actions={<UrgentHelpButton />} />}
      footer={<ListenButton variant="filled" text={getSpokenText(article)} />}
    >
      <ArticleContent article={article} />
      {relatedArticles.length > 0 && (
        <AppText variant="heading" role="heading">
          {t('learn.article.related')}
        </AppText>
      )}
      {relatedArticles.map((related) => (
        <ContentRow key={related.id} item={related} />
      ))}
    </Screen>
  );
}
