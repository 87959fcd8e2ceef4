/** Options for `timestamp()` columns: millisecond precision compares exactly with a JavaScript Date. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;
