import { z } from 'zod';

import { AGE_BANDS, COUNTRIES, LANGUAGES, ROLES } from '../shared/profile.ts';

const SUPPORTED_YEAR = /^(19|20|21)/;
const YEAR_MESSAGE = 'year must be between 1900 and 2199';

export const countrySchema = z.enum(COUNTRIES).meta({ id: 'Country' });
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export const ageBandSchema = z.enum(AGE_BANDS).meta({ id: 'AgeBand' });
export const roleSchema = z.enum(ROLES).meta({ id: 'Role' });

export const idSchema = z.uuid().toLowerCase().meta({ id: 'Id' });
export const dateSchema = z.iso
  .date()
  .refine((value) => SUPPORTED_YEAR.test(value), YEAR_MESSAGE)
  .meta({ id: 'CalendarDate' });
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine((value) => SUPPORTED_YEAR.test(value), YEAR_MESSAGE)
  .meta({ id: 'Instant' });

/** Trimmed user text. PostgreSQL can store neither NUL nor an unpaired surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && text.isWellFormed(),
      'text contains NUL or an unpaired surrogate',
    );
}
