import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { useEntryTexts } from '@/hooks/visits/useEntryTexts';
import { getTimelineHref, type CarePlan } from '@/lib/visits/carePlan';
import { findNextVisit, type NextVisit } from '@/lib/visits/timeline';

function NextVisitLink({ plan: { scope }, entry }: NextVisit): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { dateText } = useEntryTexts(entry, scope.kind);
  return (
    <View style={styles.container}>
      <Divider />
      <ListRow
        leading={<IconCircle name="calendar" accent="pregnancy" />}
        title={t(`visits.kinds.${scope.kind}.next`)}
        subtitle={dateText}
        onPress={() => router.push(getTimelineHref(scope))}
      />
    </View>
  );
}

/** The last row of a card on Home. It renders nothing when no visit is pending. */
export function NextVisitRow({ plans }: { plans: CarePlan[] }): ReactElement | null {
  const nextVisit = findNextVisit(plans, useToday());
  return nextVisit ? <NextVisitLink {...nextVisit} /> : null;
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.xs, marginBottom: -SPACING.md },
});
