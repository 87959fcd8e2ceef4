import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Seedlings } from '@/components/illustrations/Seedlings';
import { ListenButton } from '@/components/ListenButton';
import { SPACING } from '@/constants/theme';

export function FertilityCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const message = t('baby.fertility.message');
  return (
    <Card>
      <View style={styles.header}>
        <Seedlings size={60} />
        <AppText variant="heading" role="heading" style={styles.title}>
          {t('baby.fertility.title')}
        </AppText>
        <ListenButton isCompact text={message} />
      </View>
      <AppText>{message}</AppText>
      <Button
        variant="tonal"
        icon="message-circle"
        label={t('baby.fertility.book')}
        onPress={() => router.push('/book?topic=contraception')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
