import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/Header';
import { ScreenFrame } from '@/components/Screen';
import { useLibrary, useLibraryStore } from '@/hooks/learn/useLibrary';

import { EmptyLibraryView } from './EmptyLibraryView';

/** Replaces the screen of an article or an episode that is not in the cached library. */
export function MissingItemScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useLibraryStore();
  const { isComplete } = useLibrary().library;

  // The assistant can link to an article that was published since the last sync.
  useEffect(() => {
    if (isComplete) {
      void store.refreshLibrary();
    }
  }, [store, isComplete]);

  return (
    <ScreenFrame header={<BackHeader title={t('common.tabs.learn')} />}>
      <EmptyLibraryView subject="item" />
    </ScreenFrame>
  );
}
