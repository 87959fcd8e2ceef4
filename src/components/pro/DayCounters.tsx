import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';

interface CounterProps {
  name: 'consultations' | 'requests' | 'freeSlots';
  /** Undefined while it is not known. */
  count: number | undefined;
}

function Counter({ name, count }: CounterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="title" color="primary" isCentered>
        {count ?? '–'}
      </AppText>
      <AppText variant="secondary" isCentered>
        {t(`pro.day.${name}`, { count: count ?? 0 })}
      </AppText>
    </>
  );
}

interface DayCountersProps {
  consultationCount: number;
  requestCount: number;
  freeSlotCount: number | undefined;
}

export function DayCounters({
  consultationCount,
  requestCount,
  freeSlotCount,
}: DayCountersProps): ReactElement {
  const router = useRouter();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.counter}>
        <Counter name="consultations" count={consultationCount} />
      </View>
      <Touchable onPress={() => router.navigate('/requests')} style={styles.counter}>
        <Counter name="requests" count={requestCount} />
      </Touchable>
      <Touchable onPress={() => router.navigate('/slots')} style={styles.counter}>
        <Counter name="freeSlots" count={freeSlotCount} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    gap: 0,
  },
  counter: { flexGrow: 1, flexShrink: 1, minWidth: '28%' },
});
