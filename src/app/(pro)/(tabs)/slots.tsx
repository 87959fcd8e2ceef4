import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { LoadingView } from '@/components/booking/LoadingView';
import { Button } from '@/components/Button';
import { ProTabHeader } from '@/components/pro/ProTabHeader';
import { SlotCalendar } from '@/components/pro/SlotCalendar';
import { StatusNotice } from '@/components/pro/StatusNotice';
import { Screen } from '@/components/Screen';
import { useOwnSlots } from '@/hooks/pro/useProQueries';
import { useAction } from '@/hooks/useAction';

export default function SlotsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: slots, error, refetch } = useOwnSlots();
  const refresh = useAction(() => refetch({ throwOnError: slots !== undefined }));
  return (
    <Screen
      header={<ProTabHeader title={t('pro.slots.title')} />}
      footer={
        <Button
          icon="plus"
          label={t('pro.slots.add')}
          onPress={() => router.navigate('/add-slots')}
        />
      }
      refreshControl={<RefreshControl refreshing={refresh.isPending} onRefresh={refresh.run} />}
    >
      <StatusNotice />
      {slots ? <SlotCalendar slots={slots} /> : <LoadingView error={error} onRetry={refresh.run} />}
    </Screen>
  );
}
