import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Midwife } from '@/components/illustrations/Midwife';
import { ListenButton } from '@/components/ListenButton';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import { DANGER_SIGNS_BY_GROUP } from '@/lib/urgentHelp/dangerSigns';

/** Warning signs and an offer to talk, after a pregnancy that ended without a birth. */
export function AftercareCards(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const title = t('pregnancy.aftercare.signsTitle');
  const signTexts = DANGER_SIGNS_BY_GROUP.loss.map((sign) => t(`urgentHelp.signs.${sign}.title`));
  return (
    <>
      <Card>
        <View style={styles.header}>
          <AppText variant="label" role="heading">
            {title}
          </AppText>
          <ListenButton isCompact text={[title, ...signTexts].join('. ')} />
        </View>
        {signTexts.map((text) => (
          <View key={text} style={styles.sign}>
            <Icon name="alert-circle" size={18} color="pregnancy" />
            <AppText>{text}</AppText>
          </View>
        ))}
        <Button
          variant="tonal"
          accent="danger"
          label={t('pregnancy.aftercare.reportSign')}
          onPress={() => router.push('/danger-signs?group=loss')}
        />
      </Card>
      <RowCard>
        <ListRow
          leading={<Midwife size={60} />}
          title={t('pregnancy.aftercare.talk')}
          subtitle={t('pregnancy.aftercare.talkHint')}
          onPress={() => router.push('/book?topic=advice')}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  sign: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
