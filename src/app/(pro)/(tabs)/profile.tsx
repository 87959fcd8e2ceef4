import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingView } from '@/components/booking/LoadingView';
import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { CardLookupRow } from '@/components/pro/CardLookupRow';
import { ProfileCard } from '@/components/pro/ProfileCard';
import { ProTabHeader } from '@/components/pro/ProTabHeader';
import { StatusNotice } from '@/components/pro/StatusNotice';
import { Screen } from '@/components/Screen';
import { SettingsMenu } from '@/components/settings/SettingsMenu';
import { useProOverview } from '@/hooks/pro/useProQueries';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: overview, error, refetch } = useProOverview();
  return (
    <Screen header={<ProTabHeader title={t('common.tabs.me')} />}>
      <StatusNotice />
      {overview ? (
        <ProfileCard profile={overview.profile} />
      ) : (
        <LoadingView rowCount={1} error={error} onRetry={() => void refetch()} />
      )}
      <RowCard>
        <ListRow
          leading={<IconCircle name="archive" />}
          title={t('pro.history.title')}
          subtitle={t('pro.history.hint')}
          onPress={() => router.navigate('/history')}
        />
        <CardLookupRow />
      </RowCard>
      <SettingsMenu />
    </Screen>
  );
}
