import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { OfflineView } from '@/components/StatusView';
import { useLibrary, useLibraryRefresh } from '@/hooks/learn/useLibrary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { listStations } from '@/lib/learn/library';
import { useLearnStores } from '@/providers/LearnProvider';
import { isActiveStatus } from '@/stores/learn/playerStore';

import { EmptyLibraryView } from './EmptyLibraryView';
import { LibraryPage } from './LibraryPage';
import { StationCard } from './StationCard';

export function StationSection({ kind }: { kind: 'radio' | 'tv' }): ReactElement {
  const { t } = useTranslation();
  const stations = listStations(useLibrary().library.items, kind);
  const refresh = useLibraryRefresh();
  const isOnline = useIsOnline();
  // Streams come from other hosts, so one may play on while our server is unreachable.
  const isStreaming = useStore(
    useLearnStores().player,
    ({ item, status }) => item?.kind === kind && isActiveStatus(status),
  );

  if (!isOnline && !isStreaming) {
    return (
      <LibraryPage>
        <Card>
          <OfflineView onRetry={refresh.run} isRetrying={refresh.isPending} />
        </Card>
      </LibraryPage>
    );
  }
  if (stations.length === 0) {
    return <EmptyLibraryView subject={kind} />;
  }
  return (
    <LibraryPage>
      <Notice icon="bar-chart" text={t(`learn.station.${kind}.dataHint`)} />
      {stations.map((station) => (
        <StationCard key={station.id} station={station} />
      ))}
    </LibraryPage>
  );
}
