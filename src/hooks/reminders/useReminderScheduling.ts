import { useRouter } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/hooks/useAction';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { createNotificationReconciler } from '@/lib/reminders/createNotificationReconciler';
import { planNotifications } from '@/lib/reminders/planNotifications';
import { planReminderRecords } from '@/lib/reminders/planReminderRecords';
import { listEntities } from '@/lib/sync/records';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';
import type { StoredValue } from '@/stores/valueStore';

import { useReminders } from './useReminders';

const HAS_REQUESTED_PERMISSION: StoredValue<boolean> = {
  key: 'hasRequestedNotificationPermission',
  initialValue: false,
};

/** Keeps notifications and reminder records in step with the derived reminders. Mount it once. */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const router = useRouter();
  const { push, clock } = useServices();
  const { id: accountId, records, values } = useAccount();
  const { permission, requestPermission } = useNotificationPermission();
  const showError = useShowError();
  const reminders = useReminders().all;
  const reconcileNotifications = useMemo(() => createNotificationReconciler(push), [push]);

  // The system prompt comes once, when there is first something to remind her of.
  const needsPermission = reminders.length > 0 && permission === 'undetermined';
  useEffect(() => {
    if (needsPermission && !values.getValue(HAS_REQUESTED_PERMISSION)) {
      values.setValue(HAS_REQUESTED_PERMISSION, true).then(requestPermission).catch(showError);
    }
  }, [needsPermission, values, requestPermission, showError]);

  useEffect(() => {
    if (permission) {
      const context = {
        accountId,
        now: clock.now(),
        title: t('common.appName'),
        body: t('reminders.notification'),
      };
      reconcileNotifications(
        permission === 'granted' ? planNotifications(reminders, context) : [],
      ).catch(showError);
    }
  }, [permission, reminders, accountId, clock, t, reconcileNotifications, showError]);

  useEffect(() => {
    const storedReminders = listEntities(records.getState(), 'reminder');
    records
      .applyChanges(
        planReminderRecords(reminders, storedReminders, { accountId, now: clock.now() }),
      )
      .catch(showError);
  }, [reminders, records, accountId, clock, showError]);

  useEffect(() => push.subscribeToTaps(() => router.navigate('/reminders')), [push, router]);
}
