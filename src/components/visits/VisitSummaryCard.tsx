import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { getChildName } from '@/lib/baby/childNames';
import { getTimelineHref, type CarePlan } from '@/lib/visits/carePlan';
import { buildTimeline, countDoneContacts, selectSummaryEntries } from '@/lib/visits/timeline';

import { TimelineRow } from './TimelineRow';

export function VisitSummaryCard({ plan }: { plan: CarePlan }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const entries = buildTimeline(plan, useToday());
  const doneCount = countDoneContacts(entries);
  const hasElapsedContact = entries.some(({ status }) => status === 'elapsed');
  const { kind } = plan.scope;
  const title = t(`visits.kinds.${kind}.title`);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          {plan.child?.isMultipleBirth ? `${title} · ${getChildName(t, plan.child)}` : title}
        </AppText>
        {doneCount > 0 && (
          <AppText variant="secondary" style={styles.progress}>
            {t('visits.progress', { doneCount, totalCount: plan.contacts.length })}
          </AppText>
        )}
      </View>
      {selectSummaryEntries(entries).map((entry) => (
        <TimelineRow key={entry.key} plan={plan} entry={entry} />
      ))}
      {plan.child && (
        <AppText variant="secondary">
          {t(hasElapsedContact ? 'visits.checkBooklet' : 'visits.bookletDecides')}
        </AppText>
      )}
      <Button
        variant="text"
        label={t(`visits.kinds.${kind}.showAll`)}
        onPress={() => router.push(getTimelineHref(plan.scope))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  progress: { flexShrink: 0 },
});
