import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import { useLibrary } from '@/hooks/learn/useLibrary';
import { getReadingMinutes } from '@/lib/learn/contentText';
import { formatDuration } from '@/lib/learn/formatMedia';
import { getItemRoute } from '@/lib/learn/getItemRoute';
import { isEpisode, type ContentItem } from '@/lib/learn/library';

import { TopicIllustration } from './TopicIllustration';

function Details({ item }: { item: ContentItem }): ReactElement {
  const { t } = useTranslation();
  const { isSaved } = useLibrary();
  if (isEpisode(item)) {
    return (
      <View style={styles.details}>
        <Icon name="headphones" size={14} color="textSecondary" />
        <AppText variant="secondary">{formatDuration(t, item.durationSec)}</AppText>
      </View>
    );
  }
  const readingTime = t('learn.minutes', { minutes: getReadingMinutes(item) });
  if (!isSaved) {
    return <AppText variant="secondary">{readingTime}</AppText>;
  }
  return (
    <View style={styles.details}>
      <AppText variant="secondary">{readingTime} ·</AppText>
      <Icon name="check-circle" size={14} color="textSecondary" />
      <AppText variant="secondary">{t('learn.availableOffline')}</AppText>
    </View>
  );
}

/** A card that opens an article or an episode. */
export function ContentRow({ item }: { item: ContentItem }): ReactElement {
  const router = useRouter();
  return (
    <Touchable onPress={() => router.push(getItemRoute(item))}>
      <Card style={styles.card}>
        <ListRow title={item.title} leading={<TopicIllustration topic={item.topic} size={58} />}>
          <Details item={item} />
        </ListRow>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingLeft: SPACING.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
});
