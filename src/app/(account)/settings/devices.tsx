import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { BackHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Screen, ScreenFrame } from '@/components/Screen';
import { DeviceCard } from '@/components/settings/DeviceCard';
import { Skeleton } from '@/components/Skeleton';
import { ErrorView } from '@/components/StatusView';
import { useLockState } from '@/hooks/privacy/useLock';
import { readData } from '@/lib/api/client';
import { useAccount } from '@/providers/AccountProvider';
import type { Schemas } from '@/types/models';

const QUERY_KEY = ['sessions'];

export default function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { api, queryClient } = useAccount();
  const { hasPin } = useLockState();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await readData(api.GET('/me/sessions'))).sessions,
  });
  const header = <BackHeader title={t('settings.devices.title')} />;

  async function revokeSession(id: string): Promise<void> {
    await api.DELETE('/me/sessions/{id}', { params: { path: { id } } });
    queryClient.setQueryData<Schemas['Session'][]>(QUERY_KEY, (sessions) =>
      sessions?.filter((session) => session.id !== id),
    );
  }

  if (query.isError) {
    return (
      <Screen header={header} isCentered>
        <ErrorView
          error={query.error}
          isRetrying={query.isFetching}
          onRetry={() => void query.refetch()}
        />
      </Screen>
    );
  }
  if (query.isPending) {
    return (
      <Screen header={header}>
        <Skeleton rowCount={2} />
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <CardList
        header={
          <>
            <AppText color="textSecondary">{t('settings.devices.message')}</AppText>
            {!hasPin && (
              <Notice icon="unlock" text={t('settings.signOut.noPin')}>
                <Button
                  variant="outlined"
                  label={t('privacy.offer.accept')}
                  // A new PIN revokes the other sessions, so this list must not stay mounted.
                  onPress={() => router.replace('/settings/pin')}
                />
              </Notice>
            )}
          </>
        }
        data={query.data}
        keyExtractor={(session) => session.id}
        renderItem={({ item }) => (
          <DeviceCard key={item.id} session={item} onRevoke={() => revokeSession(item.id)} />
        )}
        refreshing={query.isRefetching}
        onRefresh={() => void query.refetch()}
      />
    </ScreenFrame>
  );
}
