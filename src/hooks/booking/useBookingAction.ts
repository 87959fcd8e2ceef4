import type { BookingAction } from '@shared/booking';

import { useAction, type Action } from '@/hooks/useAction';
import { readData } from '@/lib/api/client';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';
import { storeBooking } from '@/stores/booking/bookingCache';

interface BookingActionOptions {
  /** Shown in a snackbar once the server has answered. */
  successText?: string;
  errorDisplay?: 'snackbar' | 'inline';
}

export function useBookingAction(
  bookingId: string,
  action: BookingAction,
  { successText, errorDisplay }: BookingActionOptions = {},
): Action {
  const account = useAccount();
  const { system } = useServices();
  return useAction(
    async () => {
      const request = { params: { path: { id: bookingId } }, body: { action } };
      try {
        await storeBooking(account, await readData(account.api.PATCH('/bookings/{id}', request)));
      } catch (error) {
        // A refusal often means that the stored booking is out of date.
        account.sync.requestSync();
        throw error;
      }
      if (successText) {
        system.showSnackbar({ text: successText });
      }
    },
    { errorDisplay },
  );
}
