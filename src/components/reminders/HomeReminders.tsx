import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useReminders } from '@/hooks/reminders/useReminders';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { capitalizeFirstLetter } from '@/lib/dateFormatter';
import type { ReminderKind } from '@/lib/reminders/reminder';

import { ReminderRow } from './ReminderRow';

/** Home has a card of its own for each other kind. */
const KINDS_SHOWN_WHEN_DUE: ReminderKind[] = ['period', 'fertile', 'visit'];

/** Some phones hibernate the app and drop its notifications, so a due reminder also shows on Home. */
export function DueReminders(): ReactElement | null {
  const reminders = useReminders().due.filter(({ kind }) => KINDS_SHOWN_WHEN_DUE.includes(kind));
  if (reminders.length === 0) {
    return null;
  }
  return (
    <RowCard>
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.key} reminder={reminder} />
      ))}
    </RowCard>
  );
}

export function NextReminderCard(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const { formatRelativeDateTime } = useDateFormatter();
  const [nextReminder] = useReminders().upcoming;
  if (!nextReminder) {
    return null;
  }
  return (
    <RowCard>
      <ListRow
        leading={<IconCircle name="bell" accent="warning" />}
        title={t('reminders.next')}
        subtitle={capitalizeFirstLetter(formatRelativeDateTime(nextReminder.fireAt, now))}
        onPress={() => router.push('/reminders')}
      />
    </RowCard>
  );
}
