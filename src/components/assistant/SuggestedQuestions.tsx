import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { listSuggestions } from '@/lib/assistant/listSuggestions';
import { createStylesHook } from '@/providers/ThemeProvider';

interface SuggestedQuestionsProps {
  layout: 'column' | 'row';
  askedQuestions: string[];
  onSelect(question: string): void;
}

export function SuggestedQuestions({
  layout,
  askedQuestions,
  onSelect,
}: SuggestedQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const buttons = listSuggestions(useProfile().ageBand, useRecords('pregnancy'), useToday())
    .map((suggestion) => t(`assistant.suggestions.${suggestion}`))
    .filter((question) => !askedQuestions.includes(question))
    .map((question) => (
      <Touchable
        key={question}
        role="button"
        aria-label={question}
        onPress={() => onSelect(question)}
        style={styles.button}
      >
        <AppText color="assistant" style={styles.label}>
          {question}
        </AppText>
        {layout === 'column' && <Icon name="arrow-up-right" size={18} color="assistant" />}
      </Touchable>
    ));

  if (layout === 'column') {
    return <View style={styles.column}>{buttons}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {buttons}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { gap: SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.assistantContainer,
  },
  label: { flexShrink: 1 },
}));
