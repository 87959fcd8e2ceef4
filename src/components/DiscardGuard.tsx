import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/useGoBack';

import { Dialog } from './Dialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set once the form was saved or its record deleted: the screen then closes without a question. */
  isFinished: boolean;
}

/** Asks before a form with unsaved changes is left, by button, gesture or Android's back button. */
export function DiscardGuard({ hasChanges, isFinished }: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  const closeScreen = useEffectEvent(goBack);
  useEffect(() => {
    if (isFinished) {
      closeScreen();
    }
  }, [isFinished]);

  if (!blockedAction) {
    return null;
  }

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      actions={[
        {
          label: t('common.discard.confirm'),
          accent: 'danger',
          onPress: () => discardChanges(blockedAction),
        },
      ]}
      dismissLabel={t('common.discard.keepEditing')}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
