import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useLibraryRefresh } from '@/hooks/learn/useLibrary';

/** A short column of cards inside ScreenFrame. Pulling it down refreshes the library. */
export function LibraryPage({ children }: { children: ReactNode }): ReactElement {
  const refresh = useLibraryRefresh();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl refreshing={refresh.isPending} onRefresh={refresh.run} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.md },
});
