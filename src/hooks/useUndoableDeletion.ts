import { useTranslation } from 'react-i18next';

import type { Entity, RecordType } from '@/lib/sync/records';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';

import { useShowError } from './useAction';

/** Returns a function that deletes a record and shows `message` with an undo action. */
export function useUndoableDeletion(): <Type extends RecordType>(
  type: Type,
  entity: Entity<Type>,
  message: string,
) => Promise<void> {
  const { t } = useTranslation();
  const { system } = useServices();
  const { records } = useAccount();
  const showError = useShowError();

  return async (type, entity, message) => {
    await records.deleteRecord(type, entity.id);
    system.showSnackbar({
      text: message,
      action: {
        label: t('common.undo'),
        onPress: () => void records.saveRecord(type, entity).catch(showError),
      },
    });
  };
}
