import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/RuntimeProvider';

import { useShowError } from './useAction';

interface UndoOffer {
  message: string;
  /** Defaults to the label for restoring something that was removed. */
  label?: string;
  undoChange(): Promise<unknown>;
}

/** Returns a function that shows a snackbar with an undo action, and reports a failed undo. */
export function useUndoOffer(): (offer: UndoOffer) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  const showError = useShowError();
  return ({ message, label = t('common.undo'), undoChange }) =>
    system.showSnackbar({
      text: message,
      action: { label, onPress: () => void undoChange().catch(showError) },
    });
}
