import type { Country } from '@shared/profile';

/** Time since the start of a schedule. The units add up. */
export interface ScheduleOffset {
  months?: number;
  weeks?: number;
  days?: number;
}

export type ContactName =
  | `prenatalWeek${12 | 20 | 26 | 30 | 34 | 36 | 38 | 40}`
  | `postnatal${'Day1' | 'Day3' | 'Week1' | 'Week6'}`
  | 'vaccinationBirth'
  | `vaccinationWeek${6 | 10 | 14}`
  | `vaccinationMonth${2 | 3 | 4 | 9 | 15}`;

interface ContactDefinition {
  name: ContactName;
  target: ScheduleOffset;
  /** The contact is due from the start of the schedule, and `target` is its deadline. */
  isDeadline?: boolean;
}

/** A contact is due from its target until the next one's. Sources are in docs/pregnancy.md. */
export interface CareSchedule {
  contacts: readonly ContactDefinition[];
  /** The last contact is due until this offset. */
  end: ScheduleOffset;
}

export const MAX_PREGNANCY_WEEKS = 44;

/** Starts on the first day of the last menstrual period. */
export const PRENATAL_SCHEDULE: CareSchedule = {
  contacts: [
    { name: 'prenatalWeek12', target: { weeks: 12 }, isDeadline: true },
    { name: 'prenatalWeek20', target: { weeks: 20 } },
    { name: 'prenatalWeek26', target: { weeks: 26 } },
    { name: 'prenatalWeek30', target: { weeks: 30 } },
    { name: 'prenatalWeek34', target: { weeks: 34 } },
    { name: 'prenatalWeek36', target: { weeks: 36 } },
    { name: 'prenatalWeek38', target: { weeks: 38 } },
    { name: 'prenatalWeek40', target: { weeks: 40 } },
  ],
  end: { weeks: MAX_PREGNANCY_WEEKS },
};

/** Starts on the day of birth. */
export const POSTNATAL_SCHEDULE: CareSchedule = {
  contacts: [
    { name: 'postnatalDay1', target: { days: 0 } },
    { name: 'postnatalDay3', target: { days: 2 } },
    { name: 'postnatalWeek1', target: { weeks: 1 } },
    { name: 'postnatalWeek6', target: { weeks: 6 } },
  ],
  end: { weeks: 12 },
};

const AT_BIRTH: ContactDefinition = { name: 'vaccinationBirth', target: { days: 0 } };
const AT_9_MONTHS: ContactDefinition = { name: 'vaccinationMonth9', target: { months: 9 } };
const AT_15_MONTHS: ContactDefinition = { name: 'vaccinationMonth15', target: { months: 15 } };
const SERIES_BY_WEEK: ContactDefinition[] = [
  { name: 'vaccinationWeek6', target: { weeks: 6 } },
  { name: 'vaccinationWeek10', target: { weeks: 10 } },
  { name: 'vaccinationWeek14', target: { weeks: 14 } },
];
const SERIES_BY_MONTH: ContactDefinition[] = [
  { name: 'vaccinationMonth2', target: { months: 2 } },
  { name: 'vaccinationMonth3', target: { months: 3 } },
  { name: 'vaccinationMonth4', target: { months: 4 } },
];
const VACCINATION_END: ScheduleOffset = { months: 24 };

/** Each starts on the day of birth. A contact number names the same visit in every country. */
export const VACCINATION_SCHEDULES: Record<Country, CareSchedule> = {
  BJ: { contacts: [AT_BIRTH, ...SERIES_BY_WEEK, AT_9_MONTHS], end: VACCINATION_END },
  BF: { contacts: [AT_BIRTH, ...SERIES_BY_MONTH, AT_9_MONTHS, AT_15_MONTHS], end: VACCINATION_END },
  CI: { contacts: [AT_BIRTH, ...SERIES_BY_WEEK, AT_9_MONTHS, AT_15_MONTHS], end: VACCINATION_END },
  TG: { contacts: [AT_BIRTH, ...SERIES_BY_WEEK, AT_9_MONTHS, AT_15_MONTHS], end: VACCINATION_END },
};
