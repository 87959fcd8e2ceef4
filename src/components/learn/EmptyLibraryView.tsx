import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { Headphones } from '@/components/illustrations/learn/Headphones';
import { OpenBook } from '@/components/illustrations/learn/OpenBook';
import { Television } from '@/components/illustrations/learn/Television';
import { Radio } from '@/components/illustrations/Radio';
import { SignalTower } from '@/components/illustrations/SignalTower';
import { Signpost } from '@/components/illustrations/Signpost';
import { Skeleton } from '@/components/Skeleton';
import { ErrorView, StatusView } from '@/components/StatusView';
import { useLibrary, useLibraryRefresh } from '@/hooks/learn/useLibrary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasErrorCode } from '@/lib/api/RequestError';

import { LibraryPage } from './LibraryPage';

const ILLUSTRATIONS = {
  read: OpenBook,
  listen: Headphones,
  radio: Radio,
  tv: Television,
  item: Signpost,
};

interface EmptyLibraryViewProps {
  /** A section of the Learn tab, or `item` on the screen of one article or episode. */
  subject: keyof typeof ILLUSTRATIONS;
}

function Explanation({ subject }: EmptyLibraryViewProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { library, error } = useLibrary();
  const refresh = useLibraryRefresh();
  const refreshAction: ButtonProps = {
    label: t(library.isComplete ? 'learn.refresh' : 'common.retry'),
    icon: 'refresh-cw',
    variant: 'tonal',
    isLoading: refresh.isPending,
    onPress: refresh.run,
  };
  const openRoute = subject === 'item' ? router.dismissTo : router.navigate;
  const browseAction: ButtonProps = {
    label: t('learn.browseArticles'),
    icon: 'book-open',
    variant: 'tonal',
    onPress: () => openRoute('/learn?section=read'),
  };

  if (library.isComplete) {
    return (
      <StatusView
        illustration={ILLUSTRATIONS[subject]}
        title={t(`learn.empty.${subject}.title`)}
        message={t(`learn.empty.${subject}.message`)}
        action={subject === 'read' ? refreshAction : browseAction}
      />
    );
  }
  if (error && !hasErrorCode(error, 'offline')) {
    return <ErrorView error={error} onRetry={refresh.run} isRetrying={refresh.isPending} />;
  }
  return (
    <StatusView
      illustration={SignalTower}
      title={t('common.offline.title')}
      message={t(subject === 'read' ? 'learn.library.firstConnection' : 'common.offline.message')}
      action={refreshAction}
    />
  );
}

/** Explains why there is nothing to show: loading, offline, failed, or not published. */
export function EmptyLibraryView({ subject }: EmptyLibraryViewProps): ReactElement {
  const { library, isLoaded, error } = useLibrary();
  const isOnline = useIsOnline();
  const isLoading = !isLoaded || (!library.isComplete && isOnline && !error);
  return (
    <LibraryPage>
      {isLoading ? (
        <Skeleton rowCount={5} />
      ) : (
        <Card>
          <Explanation subject={subject} />
        </Card>
      )}
    </LibraryPage>
  );
}
