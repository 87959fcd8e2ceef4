import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import { useAnnouncements } from '@/hooks/learn/useAnnouncements';
import { useDateFormatter } from '@/hooks/useDateFormatter';

import { ContentBlocks } from './ContentBlocks';
import { TopicIllustration } from './TopicIllustration';

/** What the neutral notification leaves out. It shows without notification permission too. */
export function AnnouncementList(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const announcements = useAnnouncements();
  if (announcements.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="heading" role="heading">
        {t('learn.announcements.title')}
      </AppText>
      {announcements.map(({ id, title, topic, publishedAt, body }) => (
        <Card key={id} style={styles.card}>
          <ListRow
            title={title}
            subtitle={`${t(`learn.topics.${topic}`)} · ${formatDay(publishedAt)}`}
            leading={<TopicIllustration topic={topic} size={52} />}
          />
          <ContentBlocks blocks={body} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: 0 },
});
