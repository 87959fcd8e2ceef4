import type { ConsultationMode } from '@shared/booking';
import type { TFunction } from 'i18next';

import type { Booking } from './bookings';

export function getProfessionalName(t: TFunction, { professional }: Booking): string {
  return professional?.displayName ?? t('booking.formerProfessional.name');
}

/** Joins the non-empty parts of a subtitle. The no-break space keeps a dot off the start of a line. */
export function joinDetails(parts: string[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}

/** Such as "Vidéo · 30 min". */
export function describeFormat(
  t: TFunction,
  { mode, durationMin }: { mode: ConsultationMode; durationMin: number },
): string {
  return joinDetails([t(`booking.modes.${mode}`), t('booking.minutes', { minutes: durationMin })]);
}
