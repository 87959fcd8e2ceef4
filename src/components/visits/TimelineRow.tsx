import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { RejectedRecordTag } from '@/components/sync/RejectedRecordTag';
import { Touchable } from '@/components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useToday } from '@/hooks/useNow';
import { useEntryTexts } from '@/hooks/visits/useEntryTexts';
import { useOpenVisitForm } from '@/hooks/visits/useOpenVisitForm';
import { useVisitCompletion } from '@/hooks/visits/useVisitCompletion';
import type { CarePlan } from '@/lib/visits/carePlan';
import { canMarkDone, isPendingEntry, type TimelineEntry } from '@/lib/visits/timeline';
import { createStylesHook } from '@/providers/ThemeProvider';

import { EntryIcon } from './EntryIcon';

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={useStyles().detail}>
      <Icon name={icon} size={14} color="textSecondary" />
      <AppText variant="secondary" numberOfLines={2}>
        {text}
      </AppText>
    </View>
  );
}

function EntryDetails({ entry }: { entry: TimelineEntry }): ReactElement {
  const { t } = useTranslation();
  const { contact, visit } = entry;
  return (
    <View style={useStyles().details}>
      {visit?.place ? <DetailLine icon="map-pin" text={visit.place} /> : null}
      {visit?.note ? <DetailLine icon="edit-3" text={visit.note} /> : null}
      {contact && isPendingEntry(entry) && (
        <AppText variant="secondary" color="textPrimary">
          {t(`visits.contacts.${contact.name}.description`)}
        </AppText>
      )}
    </View>
  );
}

interface TimelineRowProps {
  plan: CarePlan;
  entry: TimelineEntry;
  /** Adds the place, the note and what happens at the contact. */
  isDetailed?: boolean;
  /** Draws the line that joins this row to the next. */
  hasConnector?: boolean;
}

export function TimelineRow({
  plan,
  entry,
  isDetailed,
  hasConnector,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { title, dateText } = useEntryTexts(entry, plan.scope.kind);
  const openVisitForm = useOpenVisitForm(plan.scope);
  const completion = useVisitCompletion(plan, entry);

  return (
    <View style={[styles.row, hasConnector && styles.connectedRow]}>
      {hasConnector && <View style={styles.connector} />}
      <Touchable onPress={() => openVisitForm(entry)}>
        <View style={styles.heading}>
          <EntryIcon status={entry.status} />
          <View style={styles.texts}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="secondary">{dateText}</AppText>
            {entry.visit && <RejectedRecordTag type="visit" ids={[entry.visit.id]} />}
          </View>
          {isDetailed && <Icon name="chevron-right" color="textSecondary" />}
        </View>
        {isDetailed && <EntryDetails entry={entry} />}
      </Touchable>
      {canMarkDone(entry, today) && (
        <Button
          variant="tonal"
          icon="check"
          label={t('visits.markDone')}
          onPress={completion.run}
          style={styles.doneButton}
        />
      )}
    </View>
  );
}

const TEXT_INDENT = TOUCH_TARGET_SIZE + SPACING.md;
const CONNECTOR_WIDTH = 2;

const useStyles = createStylesHook((colors) => ({
  row: { gap: SPACING.sm },
  connectedRow: { paddingBottom: SPACING.xl },
  connector: {
    position: 'absolute',
    top: TOUCH_TARGET_SIZE / 2,
    bottom: -TOUCH_TARGET_SIZE / 2,
    left: (TOUCH_TARGET_SIZE - CONNECTOR_WIDTH) / 2,
    width: CONNECTOR_WIDTH,
    backgroundColor: colors.outline,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  details: { marginLeft: TEXT_INDENT, gap: SPACING.xs },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  doneButton: { marginLeft: TEXT_INDENT, minHeight: TOUCH_TARGET_SIZE },
}));
