import { useRouter } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useFailureReport } from '@/hooks/useFailureReport';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { createNotificationReconciler } from '@/lib/reminders/createNotificationReconciler';
import { planNotifications } from '@/lib/reminders/planNotifications';
import { planReminderRecords } from '@/lib/reminders/planReminderRecords';
import type { Reminder } from '@/lib/reminders/reminder';
import { listEntities } from '@/lib/sync/records';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';
import type { StoredValue } from '@/stores/valueStore';

import { useReminders } from './useReminders';

const HAS_REQUESTED_PERMISSION: StoredValue<boolean> = {
  key: 'hasRequestedNotificationPermission',
  initialValue: false,
};

/** Shows the system prompt once, when the account first has a reminder. */
function usePermissionPrompt(hasReminders: boolean): void {
  const { values } = useAccount();
  const { permission, requestPermission } = useNotificationPermission();
  const showError = useShowError();
  const needsPermission = hasReminders && permission === 'undetermined';
  useEffect(() => {
    if (needsPermission && !values.getValue(HAS_REQUESTED_PERMISSION)) {
      values.setValue(HAS_REQUESTED_PERMISSION, true).then(requestPermission).catch(showError);
    }
  }, [needsPermission, values, requestPermission, showError]);
}

function useNotificationUpdates(reminders: Reminder[]): void {
  const { t } = useTranslation();
  const { push, clock } = useServices();
  const accountId = useAccount().id;
  const { localAccounts } = useDeviceState();
  const { permission } = useNotificationPermission();
  const reportFailure = useFailureReport();
  const reconcileNotifications = useMemo(() => createNotificationReconciler(push), [push]);

  useEffect(() => {
    if (permission) {
      const plan = planNotifications(permission === 'granted' ? reminders : [], {
        accountId,
        otherAccountIds: localAccounts.map(({ id }) => id).filter((id) => id !== accountId),
        now: clock.now(),
        title: t('common.appName'),
        body: t('reminders.notification'),
      });
      reportFailure(reconcileNotifications(plan));
    }
  }, [
    permission,
    reminders,
    accountId,
    localAccounts,
    clock,
    t,
    reconcileNotifications,
    reportFailure,
  ]);
}

function useReminderRecordUpdates(reminders: Reminder[]): void {
  const { clock } = useServices();
  const { id: accountId, records } = useAccount();
  const reportFailure = useFailureReport();
  useEffect(() => {
    const storedReminders = listEntities(records.getState(), 'reminder');
    const changes = planReminderRecords(reminders, storedReminders, {
      accountId,
      now: clock.now(),
    });
    reportFailure(records.applyChanges(changes));
  }, [reminders, records, accountId, clock, reportFailure]);
}

/** Reconciles notifications and reminder records with the derived reminders. Mount it once. */
export function useReminderScheduling(): void {
  const router = useRouter();
  const { push } = useServices();
  const reminders = useReminders().all;

  usePermissionPrompt(reminders.length > 0);
  useNotificationUpdates(reminders);
  useReminderRecordUpdates(reminders);
  useEffect(() => push.subscribeToTaps(() => router.navigate('/reminders')), [push, router]);
}
