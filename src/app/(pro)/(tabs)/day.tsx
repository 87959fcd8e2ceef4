import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { LoadingView } from '@/components/booking/LoadingView';
import { ProfessionalAvatar } from '@/components/booking/ProfessionalAvatar';
import { RowCard } from '@/components/Card';
import { CardLookupRow } from '@/components/pro/CardLookupRow';
import { DayAgenda } from '@/components/pro/DayAgenda';
import { ProTabHeader } from '@/components/pro/ProTabHeader';
import { StatusNotice } from '@/components/pro/StatusNotice';
import { Screen } from '@/components/Screen';
import { useBookingList } from '@/hooks/booking/useBookingList';
import { useBookingPolling } from '@/hooks/booking/useBookingPolling';
import { useProOverview } from '@/hooks/pro/useProQueries';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServerNow } from '@/hooks/useNow';
import { capitalizeFirstLetter } from '@/lib/dateFormatter';

export default function DayScreen(): ReactElement {
  const { t } = useTranslation();
  const { bookings, isLoaded, error, refresh } = useBookingList();
  const specialty = useProOverview().data?.profile.specialty;
  const todayText = capitalizeFirstLetter(useDateFormatter().formatWeekdayDate(useServerNow()));
  useBookingPolling(true);

  return (
    <Screen
      header={
        <ProTabHeader
          overline={todayText}
          title={t('pro.day.title')}
          actions={specialty && <ProfessionalAvatar specialty={specialty} size={52} />}
        />
      }
      refreshControl={<RefreshControl refreshing={refresh.isPending} onRefresh={refresh.run} />}
    >
      <StatusNotice />
      {isLoaded ? (
        <DayAgenda bookings={bookings} />
      ) : (
        <LoadingView error={error} onRetry={refresh.run} />
      )}
      <RowCard>
        <CardLookupRow />
      </RowCard>
    </Screen>
  );
}
