import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Queryable } from '../../db/database.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { Language } from '../../shared/profile.ts';
import { users } from '../account/tables.ts';
import type { QueuedJob } from '../serverModule.ts';
import { bookings } from './tables.ts';

/** They name no person, topic or time. ASCII keeps an SMS to one part. */
const ALERT_MESSAGES: Record<Language, { subject: string; text: string }> = {
  fr: { subject: 'Nouvelle demande', text: 'Une nouvelle demande vous attend dans Karite.' },
  en: { subject: 'New request', text: 'A new request is waiting for you in Karite.' },
};

const payloadSchema = z.object({ bookingId: z.uuid() });

/** Tells the professional about a request, unless it was answered or withdrawn in the meantime. */
export const sendRequestAlertJob: QueuedJob = {
  name: 'sendRequestAlert',
  async run({ db, emailSender, smsSender, logger }, payload) {
    const { bookingId } = payloadSchema.parse(payload);
    const [recipient] = await db
      .select({ email: users.email, phone: users.phone, language: users.language })
      .from(bookings)
      .innerJoin(users, eq(users.id, bookings.proId))
      .where(and(eq(bookings.id, bookingId), eq(bookings.state, 'requested')));
    if (!recipient) {
      return;
    }

    const { subject, text } = ALERT_MESSAGES[recipient.language];
    if (recipient.email) {
      await emailSender.send({ to: recipient.email, subject, text });
    } else if (recipient.phone && smsSender) {
      await smsSender.send({ to: recipient.phone, text });
    } else {
      logger.warn('request alert not sent: professional has no e-mail and no SMS gateway is set');
    }
  },
};

export function enqueueRequestAlert(transaction: Queryable, bookingId: string): Promise<void> {
  return enqueueJob(transaction, sendRequestAlertJob.name, { bookingId });
}
