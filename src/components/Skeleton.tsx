import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

import { Card } from './Card';

/** The outline of a list of cards, shown while it loads. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  circle: {
    width: 52,
    height: 52,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outlineVariant,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: {
    height: 14,
    width: '85%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outlineVariant,
  },
  shortLine: { width: '50%' },
}));
