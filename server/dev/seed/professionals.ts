import { eq } from 'drizzle-orm';

import type { Dependencies } from '../../src/dependencies.ts';
import { users } from '../../src/modules/account/tables.ts';
import {
  addProfessional,
  verifyProfessional,
  type ProfessionalFields,
} from '../../src/modules/booking/administration.ts';
import { isVerifiedProfessional } from '../../src/modules/booking/professionals.ts';
import { slots } from '../../src/modules/booking/tables.ts';
import type { BookingTopic, Specialty } from '../../src/shared/booking.ts';
import { getSlotEnd } from '../../src/shared/bookingTimes.ts';
import { addMilliseconds, DAY_MS } from '../../src/shared/time.ts';
import { TEST_LOGIN_DOMAIN } from '../testLogins.ts';

export type SeedProfessional = Omit<ProfessionalFields, 'topics'> & { login: string };

export const TOGO_MIDWIFE: SeedProfessional = {
  login: 'midwife.tg',
  displayName: 'Akossiwa Mensah',
  specialty: 'midwife',
  countries: ['TG', 'BJ'],
  languages: ['fr', 'en'],
};

export const OTHER_PROFESSIONALS: SeedProfessional[] = [
  {
    login: 'doctor.tg',
    displayName: 'Dr Essi Lawson',
    specialty: 'doctor',
    countries: ['TG', 'BF'],
    languages: ['fr'],
  },
  {
    login: 'midwife.bj',
    displayName: 'Sènami Houngbo',
    specialty: 'midwife',
    countries: ['BJ'],
    languages: ['fr'],
  },
  {
    login: 'midwife.bf',
    displayName: 'Salimata Ouédraogo',
    specialty: 'midwife',
    countries: ['BF'],
    languages: ['fr'],
  },
  {
    login: 'doctor.ci',
    displayName: 'Dr Aya Kouassi',
    specialty: 'doctor',
    countries: ['CI'],
    languages: ['fr', 'en'],
  },
  {
    login: 'counsellor.ci',
    displayName: 'Mariam Koné',
    specialty: 'counsellor',
    countries: ['CI', 'BF', 'BJ', 'TG'],
    languages: ['fr'],
  },
];

const TOPICS_BY_SPECIALTY: Record<Specialty, BookingTopic[]> = {
  midwife: ['contraception', 'sti', 'prenatal', 'advice'],
  doctor: ['contraception', 'sti', 'prenatal'],
  counsellor: ['contraception', 'advice'],
};

const SEEDED_DAY_COUNT = 7;
const DAILY_SLOTS = [
  { utcTime: '09:00', mode: 'chat' },
  { utcTime: '09:30', mode: 'chat' },
  { utcTime: '10:30', mode: 'video' },
  { utcTime: '11:00', mode: 'video' },
  { utcTime: '15:00', mode: 'chat' },
  { utcTime: '16:30', mode: 'video' },
] as const;

async function seedSlots({ db, clock }: Dependencies, proId: string): Promise<void> {
  const now = clock.now();
  const dates = Array.from({ length: SEEDED_DAY_COUNT }, (_, index) =>
    addMilliseconds(now, index * DAY_MS)
      .toISOString()
      .slice(0, 'YYYY-MM-DD'.length),
  );
  const rows = dates
    .flatMap((date) =>
      DAILY_SLOTS.map(({ utcTime, mode }) => ({
        proId,
        mode,
        start: new Date(`${date}T${utcTime}Z`),
        durationMin: 30 as const,
      })),
    )
    .filter(({ start }) => start > now)
    .map((slot) => ({ ...slot, end: getSlotEnd(slot) }));
  await db.insert(slots).values(rows).onConflictDoNothing();
}

async function ensureProfessional(
  { db, clock }: Dependencies,
  { login, ...fields }: SeedProfessional,
): Promise<string> {
  const email = `${login}@${TEST_LOGIN_DOMAIN}`;
  const [existing] = await db.select().from(users).where(eq(users.email, email));
  if (existing) {
    return existing.id;
  }
  const topics = TOPICS_BY_SPECIALTY[fields.specialty];
  const proId = await addProfessional(
    db,
    { kind: 'email', value: email },
    { ...fields, topics },
    clock.now(),
  );
  await verifyProfessional(db, proId);
  return proId;
}

/** Ensures the account and a week of slots. Returns its id, or null if an operator suspended it. */
export async function seedProfessional(
  dependencies: Dependencies,
  professional: SeedProfessional,
): Promise<string | null> {
  const proId = await ensureProfessional(dependencies, professional);
  if (!(await isVerifiedProfessional(dependencies.db, proId))) {
    return null;
  }
  await seedSlots(dependencies, proId);
  return proId;
}
