import type { ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
// On Android, React Native's own ScrollView does not scroll inside a bottom sheet.
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '@/constants/theme';

/** A row of controls that scrolls sideways, up to the edges of the screen. */
export function HorizontalRow(
  props: Pick<ScrollViewProps, 'children' | 'role' | 'aria-label'>,
): ReactElement {
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
