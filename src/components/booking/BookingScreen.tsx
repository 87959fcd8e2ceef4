import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { Card } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { Signpost } from '@/components/illustrations/Signpost';
import { SignInPrompt } from '@/components/onboarding/SignInPrompt';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { useBooking } from '@/hooks/booking/useBooking';
import { useBookingList } from '@/hooks/booking/useBookingList';
import { useGoBack } from '@/hooks/useGoBack';
import { hasErrorCode } from '@/lib/api/RequestError';
import type { Booking } from '@/lib/booking/bookings';
import { useAccount } from '@/providers/AccountProvider';

import { LoadingView } from './LoadingView';

interface BookingScreenProps {
  title: string;
  bookingId: string;
  content: ComponentType<{ booking: Booking }>;
}

/** Both roles' detail screen: loads the booking, and explains why when it cannot. */
export function BookingScreen({
  title,
  bookingId,
  content: Content,
}: BookingScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { isGuest } = useAccount();
  const { refresh } = useBookingList();
  const { booking, error, retry } = useBooking(bookingId);

  function renderBody(): ReactElement {
    if (isGuest) {
      return <SignInPrompt message={t('booking.signInMessage')} />;
    }
    if (booking) {
      return <Content booking={booking} />;
    }
    if (hasErrorCode(error, 'not_found', 'invalid_request')) {
      return (
        <Card>
          <StatusView
            illustration={Signpost}
            title={t('booking.detail.notFound')}
            action={{ label: t('common.close'), onPress: goBack }}
          />
        </Card>
      );
    }
    return <LoadingView error={error} onRetry={retry} />;
  }

  return (
    <Screen
      header={
        <>
          <BackHeader title={title} />
          <SyncStrip />
        </>
      }
      refreshControl={
        isGuest ? undefined : (
          <RefreshControl refreshing={refresh.isPending} onRefresh={refresh.run} />
        )
      }
    >
      {renderBody()}
    </Screen>
  );
}
