import { addMilliseconds } from '@shared/time';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAction, type Action } from '@/hooks/useAction';
import { useStoredValue } from '@/hooks/useStoredValue';
import { readData } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/RequestError';
import type { Booking } from '@/lib/booking/bookings';
import type { BookingFilter, Slot } from '@/lib/booking/slots';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';
import { BOOKING_CACHE, storeBooking } from '@/stores/booking/bookingCache';

import { AVAILABILITY_QUERY_KEY } from './useAvailability';

export interface SlotHold {
  slot: Slot;
  /** On the device's clock. */
  expiresAt: Date;
  /** Kept across retries, so that a request whose answer was lost is not made twice. */
  bookingId: string;
}

interface SlotRequest {
  hold: SlotHold | null;
  /** The slot whose hold the server has not yet answered. */
  pendingSlotId: string | null;
  errorMessage: string | undefined;
  selectSlot(slot: Slot): void;
  submission: Action<SlotHold>;
}

/** Holds the chosen slot and requests it. Unmounting releases a hold that was not used. */
export function useSlotRequest(
  { topic, country }: BookingFilter,
  onRequested: (booking: Booking) => void,
): SlotRequest {
  const account = useAccount();
  const { api, queryClient } = account;
  const { clock, crypto } = useServices();
  const [hold, setHold] = useState<SlotHold | null>(null);
  const [tappedSlotId, setTappedSlotId] = useState<string | null>(null);
  const storedBooking = useStoredValue(BOOKING_CACHE).bookings.find(
    ({ id }) => id === hold?.bookingId,
  );

  // When the response is lost, the next sync stores the booking instead.
  useEffect(() => {
    if (storedBooking) {
      onRequested(storedBooking);
    }
  }, [storedBooking, onRequested]);

  function handleSlotError(error: unknown): never {
    if (hasErrorCode(error, 'slot_unavailable')) {
      setHold(null);
      void queryClient.invalidateQueries({ queryKey: [AVAILABILITY_QUERY_KEY] });
    }
    throw error;
  }

  const holding = useAction(
    async (slot: Slot) => {
      setTappedSlotId(slot.id);
      const { heldUntil, serverTime } = await readData(
        api.PUT('/slots/{id}/hold', { params: { path: { id: slot.id } } }),
      ).catch(handleSlotError);
      const expiresAt = addMilliseconds(
        clock.now(),
        Date.parse(heldUntil) - Date.parse(serverTime),
      );
      setHold({ slot, expiresAt, bookingId: crypto.generateUuid() });
    },
    { errorDisplay: 'inline' },
  );

  const submission = useAction(
    async ({ slot, bookingId }: SlotHold) => {
      holding.reset();
      const body = { id: bookingId, slotId: slot.id, topic, country };
      const booking = await readData(api.POST('/bookings', { body })).catch(handleSlotError);
      await storeBooking(account, booking);
    },
    { errorDisplay: 'inline' },
  );

  // A failed release is not shown: the hold expires by itself.
  const release = useMutation({
    mutationFn: (id: string) => api.DELETE('/slots/{id}/hold', { params: { path: { id } } }),
  });
  const releaseUnusedHold = useEffectEvent(() => {
    if (hold && !storedBooking) {
      release.mutate(hold.slot.id);
    }
  });
  useEffect(() => () => releaseUnusedHold(), []);

  return {
    hold,
    pendingSlotId: holding.isPending ? tappedSlotId : null,
    errorMessage: holding.errorMessage ?? submission.errorMessage,
    selectSlot(slot) {
      if (!submission.isPending && slot.id !== hold?.slot.id) {
        submission.reset();
        holding.run(slot);
      }
    },
    submission,
  };
}
