import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

interface CardListProps<Item> extends FlashListProps<Item> {
  /** Cards that scroll above the items. */
  header?: ReactNode;
}

/** A virtualized list with the spacing of Screen. Put it inside ScreenFrame. */
export function CardList<Item>({ header, ...listProps }: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      // By default the list holds its rows still, which hides an item inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
});
