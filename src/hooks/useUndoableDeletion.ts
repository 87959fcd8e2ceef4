import type { Entity, RecordType } from '@/lib/sync/records';
import { useAccount } from '@/providers/AccountProvider';

import { useUndoOffer } from './useUndoOffer';

/** Returns a function that deletes a record and shows `message` with an undo action. */
export function useUndoableDeletion(): <Type extends RecordType>(
  type: Type,
  entity: Entity<Type>,
  message: string,
) => Promise<void> {
  const { records } = useAccount();
  const offerUndo = useUndoOffer();

  return async (type, entity, message) => {
    await records.deleteRecord(type, entity.id);
    offerUndo({ message, undoChange: () => records.saveRecord(type, entity) });
  };
}
