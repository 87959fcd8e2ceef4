import { z } from 'zod';

import {
  ageBandSchema,
  countrySchema,
  createTextSchema,
  instantSchema,
  languageSchema,
} from '../../http/schemas.ts';
import { CODE_LENGTH, MAX_IDENTIFIER_LENGTH } from '../../shared/oneTimeCode.ts';
import { userSchema } from '../account/schemas.ts';

export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `expected ${CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({
  identifier: createTextSchema(MAX_IDENTIFIER_LENGTH).meta({
    description: 'Phone number or e-mail address, as typed',
  }),
  country: countrySchema,
  language: languageSchema,
});

export const sentCodeSchema = z.object({
  identifier: z
    .string()
    .meta({ description: 'The normalized identifier that the code was sent to' }),
});

/** `country`, `language` and `ageBand` fill a new account and never overwrite an existing one. */
export const verificationSchema = codeRequestSchema.extend({
  code: codeSchema,
  ageBand: ageBandSchema,
  consentVersion: z
    .int()
    .min(1)
    .max(1000)
    .meta({ description: 'Version of the accepted privacy notice' }),
});

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema, serverTime: instantSchema })
  .meta({ id: 'SignInResult' });

export type Verification = z.infer<typeof verificationSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
