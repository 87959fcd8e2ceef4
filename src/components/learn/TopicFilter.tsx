import type { ContentTopic } from '@shared/content';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Chip } from '@/components/Chip';
import { SPACING } from '@/constants/theme';

/** How much of the previous chips stays visible beside the selected one. */
const SCROLL_MARGIN = 96;

export type TopicChoice = ContentTopic | 'all';

interface TopicFilterProps {
  topics: ContentTopic[];
  value: TopicChoice;
  onChange(value: TopicChoice): void;
}

export function TopicFilter({ topics, value, onChange }: TopicFilterProps): ReactElement {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const choices: TopicChoice[] = ['all', ...topics];

  // A chip gains a check mark when it is selected, so selection always triggers a layout.
  function scrollToSelection(choice: TopicChoice, { nativeEvent }: LayoutChangeEvent): void {
    if (choice === value) {
      const x = Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN);
      scrollView.current?.scrollTo({ x, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t('learn.topicFilter')}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {choices.map((choice) => (
        <View key={choice} onLayout={(event) => scrollToSelection(choice, event)}>
          <Chip
            label={choice === 'all' ? t('learn.allTopics') : t(`learn.topics.${choice}`)}
            isSelected={choice === value}
            onPress={() => onChange(choice)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  chips: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
