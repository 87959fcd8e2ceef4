import type { SlotState } from '@shared/booking';
import { getSlotEnd } from '@shared/bookingTimes';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MODE_ICONS } from '@/components/booking/appearance';
import { IconCircle } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import type { Accent } from '@/constants/theme';
import { useSlotRemoval } from '@/hooks/pro/useSlotRemoval';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/lib/booking/describeBooking';
import type { Slot } from '@/lib/booking/slots';

const SLOT_ACCENTS: Record<SlotState, Accent> = {
  open: 'fertile',
  held: 'warning',
  booked: 'primary',
};

/** Opens the slot's booking if it has one, and otherwise offers to remove the slot. */
export function SlotRow({
  slot,
  bookingId,
}: {
  slot: Slot;
  bookingId: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTime } = useDateFormatter();
  const removal = useSlotRemoval(slot);
  const start = formatTime(slot.start);
  const content = {
    leading: <IconCircle name={MODE_ICONS[slot.mode]} accent={SLOT_ACCENTS[slot.state]} />,
    title: t('pro.slots.range', { start, end: formatTime(getSlotEnd(slot)) }),
    subtitle: joinDetails([t(`pro.slots.states.${slot.state}`), t(`booking.modes.${slot.mode}`)]),
  };

  if (bookingId) {
    return <ListRow {...content} onPress={() => router.navigate(`/bookings/${bookingId}`)} />;
  }
  return (
    <ListRow
      {...content}
      trailing={
        <IconButton
          icon="trash-2"
          variant="plain"
          color="textSecondary"
          label={t('pro.slots.remove', { time: start })}
          isDisabled={removal.isPending}
          onPress={removal.run}
        />
      }
    />
  );
}
