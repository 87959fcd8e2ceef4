import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { Icon, IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { useOpenVisitForm } from '@/hooks/visits/useOpenVisitForm';
import { getChildName } from '@/lib/baby/childNames';
import type { CarePlan } from '@/lib/visits/carePlan';
import { buildTimeline, isPendingEntry, type TimelineEntry } from '@/lib/visits/timeline';

import { TimelineRow } from './TimelineRow';

/** Starts collapsed, so a late start is not shown as a list of missed visits. */
function ElapsedContacts({
  plan,
  entries,
}: {
  plan: CarePlan;
  entries: TimelineEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RowCard>
      <ListRow
        leading={<IconCircle name="book-open" />}
        title={t('visits.elapsed.title')}
        subtitle={t('visits.elapsed.subtitle')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.elapsedRows}>
          {entries.map((entry) => (
            <TimelineRow key={entry.key} plan={plan} entry={entry} />
          ))}
        </View>
      )}
    </RowCard>
  );
}

export function VisitTimeline({ plan }: { plan: CarePlan }): ReactElement {
  const { t } = useTranslation();
  const openVisitForm = useOpenVisitForm(plan.scope);
  const entries = buildTimeline(plan, useToday());
  const elapsedEntries = entries.filter(({ status }) => status === 'elapsed');
  const shownEntries = entries.filter(({ status }) => status !== 'elapsed');
  const { kind } = plan.scope;
  // A later check-up replaces a missed one, but a missed vaccine must still be given.
  const needsCatchUp = kind === 'vaccination' || !plan.visits.some(({ done }) => done);

  return (
    <Screen
      header={
        <BackHeader
          overline={plan.child && getChildName(t, plan.child)}
          title={t(`visits.kinds.${kind}.title`)}
        />
      }
      footer={<Button icon="plus" label={t('visits.add')} onPress={() => openVisitForm()} />}
    >
      {elapsedEntries.length > 0 && needsCatchUp && (
        <Notice accent="primary" icon="heart" text={t(`visits.kinds.${kind}.lateStart`)} />
      )}
      {elapsedEntries.length > 0 && <ElapsedContacts plan={plan} entries={elapsedEntries} />}
      {shownEntries.length > 0 && (
        <Card style={styles.timeline}>
          {shownEntries.map((entry, index) => (
            <TimelineRow
              key={entry.key}
              plan={plan}
              entry={entry}
              isDetailed
              hasConnector={index < shownEntries.length - 1}
            />
          ))}
        </Card>
      )}
      {entries.some(isPendingEntry) && <PermissionNotice />}
      <AppText variant="secondary" isCentered>
        {t(`visits.kinds.${kind}.footnote`)}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  elapsedRows: { paddingVertical: SPACING.md, gap: SPACING.sm },
  timeline: { gap: 0 },
});
