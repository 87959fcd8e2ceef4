import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { AlarmClock } from '@/components/illustrations/booking/AlarmClock';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { StatusView } from '@/components/StatusView';
import { Tag } from '@/components/Tag';
import { useAvailableSlots } from '@/hooks/booking/useAvailability';
import { useSlotDays } from '@/hooks/booking/useSlotDays';
import { useSlotRequest } from '@/hooks/booking/useSlotRequest';
import type { Booking } from '@/lib/booking/bookings';
import type { BookingFilter, Slot } from '@/lib/booking/slots';
import type { Schemas } from '@/types/models';

import { DayPicker } from './DayPicker';
import { HoldSummary } from './HoldSummary';
import { Identity } from './Identity';
import { LoadingView } from './LoadingView';
import { ProfessionalAvatar } from './ProfessionalAvatar';
import { TimeGrid } from './TimeGrid';

interface SlotFormProps {
  filter: BookingFilter;
  onRequested(booking: Booking): void;
  onDismiss(): void;
}

function SlotForm({
  slots,
  filter,
  onRequested,
  onDismiss,
}: SlotFormProps & { slots: Slot[] }): ReactElement {
  const { t } = useTranslation();
  const days = useSlotDays(slots);
  const { hold, pendingSlotId, errorMessage, selectSlot, submission } = useSlotRequest(
    filter,
    onRequested,
  );

  if (slots.length === 0) {
    return (
      <StatusView
        illustration={AlarmClock}
        title={t('booking.slots.empty')}
        action={{ label: t('booking.slots.emptyAction'), onPress: onDismiss }}
      />
    );
  }
  return (
    <>
      <DayPicker days={days} />
      <AppText variant="label">{t('booking.slots.chooseTime')}</AppText>
      <TimeGrid
        slots={days.daySlots}
        selectedSlotId={hold?.slot.id}
        pendingSlotId={pendingSlotId}
        showsMode={filter.mode === undefined}
        onSelect={selectSlot}
      />
      {hold && <HoldSummary hold={hold} />}
      {!hold && !errorMessage && (
        <Notice accent="primary" icon="clock" text={t('booking.slots.holdHint')} />
      )}
      {errorMessage ? <Notice accent="danger" icon="alert-circle" text={errorMessage} /> : null}
      <Button
        label={t('booking.slots.submit')}
        isDisabled={!hold || pendingSlotId !== null}
        isLoading={submission.isPending}
        onPress={() => hold && submission.run(hold)}
      />
    </>
  );
}

export function SlotSheet({
  professional,
  ...form
}: SlotFormProps & { professional: Schemas['ListedProfessional'] }): ReactElement {
  const { t } = useTranslation();
  const { data: slots, error, refetch } = useAvailableSlots(professional.id, form.filter);
  return (
    <Sheet onDismiss={form.onDismiss}>
      <Identity
        picture={<ProfessionalAvatar specialty={professional.specialty} size={60} />}
        title={professional.displayName}
      >
        <Tag icon="check-circle" label={t('booking.professionals.verified')} />
      </Identity>
      {slots ? (
        <SlotForm {...form} slots={slots} />
      ) : (
        <LoadingView error={error} onRetry={() => void refetch()} />
      )}
    </Sheet>
  );
}
