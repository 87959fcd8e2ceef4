/** Time since the start of a schedule. The units add up. */
export interface ScheduleOffset {
  months?: number;
  weeks?: number;
  days?: number;
}

export type ContactName = `prenatalWeek${12 | 20 | 26 | 30 | 34 | 36 | 38 | 40}`;

export interface ContactDefinition {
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
