import { z } from 'zod';

import {
  ageBandSchema,
  countrySchema,
  createTextSchema,
  idSchema,
  instantSchema,
  languageSchema,
  roleSchema,
} from '../../http/schemas.ts';
import { MAX_DISPLAY_NAME_LENGTH } from '../../shared/profile.ts';

export const userSchema = z
  .object({
    id: idSchema,
    role: roleSchema,
    country: countrySchema,
    language: languageSchema,
    ageBand: ageBandSchema,
    displayName: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    createdAt: instantSchema,
    profileRevision: z.number(),
  })
  .meta({ id: 'User' });

export const profilePatchSchema = z
  .strictObject({
    country: countrySchema,
    language: languageSchema,
    ageBand: ageBandSchema,
    displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
  })
  .partial()
  .meta({ id: 'ProfilePatch' });

export type User = z.infer<typeof userSchema>;
export type ProfilePatch = z.infer<typeof profilePatchSchema>;
