import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IllustrationComponent } from '@/components/illustrations/Canvas';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/providers/ThemeProvider';

const NARROW_WINDOW_WIDTH = 350;

interface AgeHeadlineProps {
  overline: string;
  /** Shown in the accent color before `headline`, which is then its unit. */
  count?: number;
  headline: string;
  /** The days beyond a `count` of weeks. */
  remainingDays?: number;
  caption: string;
  illustration: IllustrationComponent;
}

/** The age of a pregnancy or a baby, beside a picture. */
export function AgeHeadline({
  overline,
  count,
  headline,
  remainingDays = 0,
  caption,
  illustration: Picture,
}: AgeHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WINDOW_WIDTH;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" color="pregnancy">
          {overline}
        </AppText>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.headline}>
          {count !== undefined && <Text style={{ color: colors.primary }}>{`${count} `}</Text>}
          {headline}
        </AppText>
        {remainingDays > 0 && (
          <AppText>{t('pregnancy.remainingDays', { count: remainingDays })}</AppText>
        )}
        <AppText variant="secondary" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <Picture size={isNarrow ? 96 : 124} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  headline: { fontSize: 34, lineHeight: 40 },
  caption: { marginTop: SPACING.sm },
});
