import type { StoredValue } from '@/stores/valueStore';

/** It omits the sign: Home shows the alert, and relatives may see Home. */
interface DangerAlert {
  raisedAt: string;
}

/** Null when no sign was chosen since the last dismissal. */
export const DANGER_ALERT: StoredValue<DangerAlert | null> = {
  key: 'dangerAlert',
  initialValue: null,
};
