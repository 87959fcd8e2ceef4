import type { ContentTopic } from '@shared/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';

import { TopicIllustration } from './TopicIllustration';

interface TopicGridProps {
  topics: ContentTopic[];
  onSelect(topic: ContentTopic): void;
}

export function TopicGrid({ topics, onSelect }: TopicGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {topics.map((topic) => (
        <Touchable key={topic} onPress={() => onSelect(topic)} style={styles.cell}>
          <Card style={styles.card}>
            <TopicIllustration topic={topic} size={68} />
            <AppText variant="tag" isCentered maxFontSizeMultiplier={1.3}>
              {t(`learn.topics.${topic}`)}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.33%', padding: SPACING.xs },
  card: {
    flexGrow: 1,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
