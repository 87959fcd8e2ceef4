import { useTranslation } from 'react-i18next';

import { useAction, useShowError, type Action } from '@/hooks/useAction';
import type { Slot } from '@/lib/booking/slots';
import { addDays, getLocalInstant, type CalendarDate } from '@/lib/dates';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';

import { invalidateProQueries } from './useProQueries';

/** Removes one slot, and offers to publish it again. */
export function useSlotRemoval({ id, start, durationMin, mode }: Slot): Action {
  const { t } = useTranslation();
  const account = useAccount();
  const { system } = useServices();
  const showError = useShowError();

  async function restoreSlot(): Promise<void> {
    await account.api.POST('/slots', { body: { starts: [start], durationMin, mode } });
    await invalidateProQueries(account);
  }

  return useAction(async () => {
    await account.api
      .DELETE('/slots/{id}', { params: { path: { id } } })
      .finally(() => invalidateProQueries(account));
    system.showSnackbar({
      text: t('pro.slots.removed'),
      action: { label: t('common.undo'), onPress: () => void restoreSlot().catch(showError) },
    });
  });
}

export function useFreeSlotsRemoval(date: CalendarDate): Action {
  const account = useAccount();
  return useAction(async () => {
    const from = getLocalInstant(date).toISOString();
    const to = getLocalInstant(addDays(date, 1)).toISOString();
    await account.api.DELETE('/slots', { params: { query: { from, to } } });
    await invalidateProQueries(account);
  });
}
