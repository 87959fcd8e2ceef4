import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useLibrary, useLibraryRefresh } from '@/hooks/learn/useLibrary';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Says when the list on screen is partial, or could not be saved for offline reading. */
export function LibraryNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { library, isSaved, error } = useLibrary();
  const isOnline = useIsOnline();
  const refresh = useLibraryRefresh();
  const isPartial = !library.isComplete && (error !== null || !isOnline);
  if (isSaved && !isPartial) {
    return null;
  }
  return (
    <Notice text={t(isSaved ? 'learn.library.incomplete' : 'learn.library.unsaved')}>
      <Button
        variant="outlined"
        label={t('common.retry')}
        isLoading={refresh.isPending}
        onPress={refresh.run}
      />
    </Notice>
  );
}
