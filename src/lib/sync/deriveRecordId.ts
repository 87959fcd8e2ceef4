import { NIL, v5 as createNameBasedUuid } from 'uuid';

/** Returns the same id for the same `name` on every device, so that two devices write one record. */
export function deriveRecordId(name: string): string {
  return createNameBasedUuid(name, NIL);
}
