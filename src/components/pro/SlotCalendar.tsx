import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { DayPicker } from '@/components/booking/DayPicker';
import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { AlarmClock } from '@/components/illustrations/booking/AlarmClock';
import { StatusView } from '@/components/StatusView';
import { useOpenBookings } from '@/hooks/booking/useOpenBookings';
import { useSlotDays } from '@/hooks/booking/useSlotDays';
import { useFreeSlotsRemoval } from '@/hooks/pro/useSlotRemoval';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Slot } from '@/lib/booking/slots';
import { capitalizeFirstLetter } from '@/lib/dateFormatter';
import type { CalendarDate } from '@/lib/dates';

import { SlotRow } from './SlotRow';

function ClearDayButton({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useDateFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useFreeSlotsRemoval(date);

  function clearDay(): void {
    setIsConfirming(false);
    removal.run();
  }

  return (
    <>
      <Button
        variant="text"
        accent="danger"
        label={t('pro.slots.clearDay')}
        isLoading={removal.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('pro.slots.clearDayTitle')}
          message={t('pro.slots.clearDayMessage', { date: formatWeekdayDate(date) })}
          actions={[{ label: t('pro.slots.clearDayConfirm'), accent: 'danger', onPress: clearDay }]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The professional's upcoming slots, one day at a time. */
export function SlotCalendar({ slots }: { slots: Slot[] }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useDateFormatter();
  const days = useSlotDays(slots);
  const bookingIdsBySlot = new Map(useOpenBookings().map(({ slotId, id }) => [slotId, id]));
  const { selectedDate, daySlots } = days;

  if (!selectedDate) {
    return (
      <Card>
        <StatusView
          illustration={AlarmClock}
          title={t('pro.slots.empty.title')}
          message={t('pro.slots.empty.message')}
        />
      </Card>
    );
  }
  const freeSlotCount = daySlots.filter(({ state }) => state === 'open').length;
  return (
    <>
      <DayPicker days={days} />
      <AppText variant="heading" role="heading">
        {capitalizeFirstLetter(formatWeekdayDate(selectedDate))}
      </AppText>
      <RowCard>
        {daySlots.map((slot) => (
          <SlotRow key={slot.id} slot={slot} bookingId={bookingIdsBySlot.get(slot.id)} />
        ))}
      </RowCard>
      {freeSlotCount > 1 && <ClearDayButton key={selectedDate} date={selectedDate} />}
    </>
  );
}
