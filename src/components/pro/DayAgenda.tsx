import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { Sunrise } from '@/components/illustrations/booking/Sunrise';
import { StatusView } from '@/components/StatusView';
import { useProOverview } from '@/hooks/pro/useProQueries';
import { useRequests } from '@/hooks/pro/useRequests';
import { useServerNow } from '@/hooks/useNow';
import type { Booking } from '@/lib/booking/bookings';
import { planDay } from '@/lib/pro/planDay';

import { ConsultationCard, RequestCard } from './BookingCards';
import { DayCounters } from './DayCounters';
import { ProBookingRow } from './ProBookingRow';

const MAX_SHOWN_REQUEST_COUNT = 2;
/** The slots tab shows the rest, day by day. */
const MAX_SHOWN_NEXT_BOOKING_COUNT = 5;

interface AgendaSectionProps {
  name: 'laterToday' | 'earlierToday' | 'nextDays';
  bookings: Booking[];
}

function AgendaSection({ name, bookings }: AgendaSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (bookings.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="heading" role="heading">
        {t(`pro.day.${name}`)}
      </AppText>
      <RowCard>
        {bookings.map((booking) => (
          <ProBookingRow key={booking.id} booking={booking} isDayHidden={name !== 'nextDays'} />
        ))}
      </RowCard>
    </>
  );
}

function RequestSection({ requests }: { requests: Booking[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <AppText variant="heading" role="heading">
        {t('pro.day.pendingRequests')}
      </AppText>
      {requests.slice(0, MAX_SHOWN_REQUEST_COUNT).map((booking) => (
        <RequestCard key={booking.id} booking={booking} />
      ))}
      {requests.length > MAX_SHOWN_REQUEST_COUNT && (
        <Button
          variant="text"
          label={t('pro.day.allRequests', { total: requests.length })}
          onPress={() => router.navigate('/requests')}
        />
      )}
    </>
  );
}

function EmptyDayCard({ canPublish }: { canPublish: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card>
      <StatusView
        illustration={Sunrise}
        title={t('pro.day.empty.title')}
        message={canPublish ? t('pro.day.empty.message') : undefined}
      >
        {canPublish && (
          <Button
            icon="plus"
            label={t('pro.slots.add')}
            onPress={() => router.navigate('/add-slots')}
          />
        )}
      </StatusView>
    </Card>
  );
}

export function DayAgenda({ bookings }: { bookings: Booking[] }): ReactElement {
  const plan = planDay(bookings, useServerNow());
  const requests = useRequests();
  const overview = useProOverview().data;
  return (
    <>
      <DayCounters
        consultationCount={plan.todayCount}
        requestCount={requests.length}
        freeSlotCount={overview?.freeSlotCount}
      />
      {plan.current.map((booking) => (
        <ConsultationCard key={booking.id} booking={booking} />
      ))}
      {requests.length > 0 && <RequestSection requests={requests} />}
      {plan.todayCount === 0 && (
        <EmptyDayCard canPublish={overview?.profile.status === 'verified'} />
      )}
      <AgendaSection name="laterToday" bookings={plan.laterToday} />
      <AgendaSection name="earlierToday" bookings={plan.earlierToday} />
      <AgendaSection
        name="nextDays"
        bookings={plan.nextDays.slice(0, MAX_SHOWN_NEXT_BOOKING_COUNT)}
      />
    </>
  );
}
