import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { FOOD_ILLUSTRATIONS } from '@/components/illustrations/pregnancy/foodIllustrations';
import { ListenButton } from '@/components/ListenButton';
import { Notice } from '@/components/Notice';
import { SPACING } from '@/constants/theme';
import { findGuideWeek, FIRST_GUIDE_WEEK } from '@/lib/pregnancy/weeklyGuide';

/** Shows the text of `currentWeek`, and lets her page through the others. */
export function WeeklyCard({ currentWeek }: { currentWeek: number }): ReactElement | null {
  const { t } = useTranslation();
  const [shownWeek, setShownWeek] = useState(Math.max(currentWeek, FIRST_GUIDE_WEEK));
  const guideWeek = findGuideWeek(shownWeek);
  if (!guideWeek) {
    return null;
  }
  const { week, food } = guideWeek;
  const Picture = FOOD_ILLUSTRATIONS[food];
  const sizeText = t(`pregnancy.sizes.${food}`);
  const babyText = t(`pregnancy.weeks.week${week}.baby`);
  const bodyText = t(`pregnancy.weeks.week${week}.body`);
  const adviceText = t(`pregnancy.weeks.week${week}.advice`);

  return (
    <Card>
      <View style={styles.header}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('pregnancy.weekly.previous')}
          isDisabled={!findGuideWeek(week - 1)}
          onPress={() => setShownWeek(week - 1)}
        />
        <AppText variant="heading" role="heading" aria-live="polite" isCentered>
          {week === currentWeek
            ? t('pregnancy.weekly.current')
            : t('pregnancy.weekly.title', { week })}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('pregnancy.weekly.next')}
          isDisabled={!findGuideWeek(week + 1)}
          onPress={() => setShownWeek(week + 1)}
        />
      </View>
      <View style={styles.size}>
        <Picture size={104} />
        <View style={styles.sizeTexts}>
          <AppText variant="label" color="pregnancy">
            {sizeText}
          </AppText>
          <AppText>{babyText}</AppText>
        </View>
      </View>
      <Notice accent="pregnancy" icon="heart" title={t('pregnancy.weekly.body')} text={bodyText} />
      <Notice icon="sun" title={t('pregnancy.weekly.advice')} text={adviceText} />
      <ListenButton key={week} text={`${sizeText}. ${babyText} ${bodyText} ${adviceText}`} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    margin: -SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  size: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sizeTexts: { flex: 1, gap: SPACING.xs },
});
