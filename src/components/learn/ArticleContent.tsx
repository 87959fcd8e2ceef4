import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { EmergencyNumbers } from '@/components/urgentHelp/EmergencyNumbers';
import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { getReadingMinutes, splitIntoSections } from '@/lib/learn/contentText';
import type { ContentItem } from '@/lib/learn/library';

import { ContentBlocks } from './ContentBlocks';
import { Cover } from './Cover';
import { TopicIllustration } from './TopicIllustration';

/** An article as one card per section. */
export function ArticleContent({ article }: { article: ContentItem }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatFullDate } = useDateFormatter();
  const { topic, title, review, country } = article;
  const readingTime = t('learn.article.readingTime', { minutes: getReadingMinutes(article) });
  const sections = splitIntoSections(article.body);
  const isCountryHelpPage = topic === 'help' && country !== 'all';

  return (
    <>
      <Cover>
        <TopicIllustration topic={topic} size={108} />
      </Cover>
      <View style={styles.titles}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText variant="secondary">{`${t(`learn.topics.${topic}`)} · ${readingTime}`}</AppText>
        {review && (
          <Tag
            icon="check-circle"
            label={t('learn.article.review', { ...review, date: formatFullDate(review.date) })}
          />
        )}
      </View>
      {sections.map((blocks, index) => (
        <Card key={index}>
          <ContentBlocks blocks={blocks} />
        </Card>
      ))}
      {isCountryHelpPage && (
        <EmergencyNumbers purposes={['medical', 'police', 'violence', 'child']} />
      )}
      <Button
        variant="tonal"
        icon="calendar"
        label={t('learn.article.book')}
        onPress={() => router.navigate('/book')}
      />
      <AppText variant="secondary" isCentered>
        {t('common.disclaimer')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: SPACING.xs, gap: SPACING.xs },
});
