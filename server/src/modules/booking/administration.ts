// What an operator does to a professional's account.
import { eq } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../../db/database.ts';
import type { BookingTopic, Specialty } from '../../shared/booking.ts';
import type { Country, Language } from '../../shared/profile.ts';
import { updateProfile } from '../account/service.ts';
import { users } from '../account/tables.ts';
import type { Identifier } from '../auth/identifier.ts';
import { cancelBookingsOfUser, cancelBookingsOutsideCountries } from './cancelBookings.ts';
import { professionals } from './tables.ts';
import { incrementBookingsRevision } from './updates.ts';

export interface ProfessionalFields {
  displayName: string;
  specialty: Specialty;
  topics: BookingTopic[];
  /** The first country and the first language also become a new account's own. */
  countries: Country[];
  languages: Language[];
}

/** Creates an unverified professional and returns the user id. */
export function addProfessional(
  db: Queryable,
  identifier: Identifier,
  { displayName, ...fields }: ProfessionalFields,
  now: Date,
): Promise<string> {
  const [country] = fields.countries;
  const [language] = fields.languages;
  if (!country || !language) {
    throw new RangeError('countries or languages is empty, expected at least one value in each');
  }
  return db.transaction(async (transaction) => {
    const { id } = getOnlyRow(
      await transaction
        .insert(users)
        .values({
          role: 'pro',
          ageBand: '25+',
          country,
          language,
          displayName,
          [identifier.kind]: identifier.value,
          createdAt: now,
        })
        .returning(),
    );
    await transaction.insert(professionals).values({ id, ...fields });
    return id;
  });
}

export function updateProfessional(
  db: Queryable,
  proId: string,
  { displayName, specialty, topics, countries, languages }: ProfessionalFields,
  now: Date,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await cancelBookingsOutsideCountries(transaction, proId, countries, now);
    await updateProfile(transaction, proId, { displayName });
    await transaction
      .update(professionals)
      .set({ specialty, topics, countries, languages })
      .where(eq(professionals.id, proId));
  });
}

export function verifyProfessional(db: Queryable, proId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    await incrementBookingsRevision(transaction, [proId]);
    await transaction
      .update(professionals)
      .set({ verified: true, suspendedAt: null })
      .where(eq(professionals.id, proId));
  });
}

export function suspendProfessional(db: Queryable, proId: string, now: Date): Promise<void> {
  return db.transaction((transaction) => cancelBookingsOfUser(transaction, proId, now));
}
