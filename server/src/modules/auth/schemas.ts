import { z } from 'zod';

import {
  ageBandSchema,
  countrySchema,
  createTextSchema,
  idSchema,
  instantSchema,
  languageSchema,
} from '../../http/schemas.ts';
import { CODE_LENGTH, MAX_IDENTIFIER_LENGTH } from '../../shared/oneTimeCode.ts';
import { isGuessablePin, PIN_LENGTH } from '../../shared/pin.ts';
import { MAX_DEVICE_NAME_LENGTH } from '../../shared/session.ts';
import { userSchema } from '../account/schemas.ts';

export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `expected ${CODE_LENGTH} digits`);

const pinSchema = z
  .string()
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), `expected ${PIN_LENGTH} digits`);
const currentPinSchema = pinSchema
  .optional()
  .meta({ description: 'Required when the account has a PIN' });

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

/** Shows that the caller receives the messages sent to `identifier`. */
export const identifierProofSchema = codeRequestSchema
  .omit({ language: true })
  .extend({ code: codeSchema });

export const identifierChangeSchema = identifierProofSchema.extend({ pin: currentPinSchema });

export const pinChangeSchema = z.object({
  currentPin: currentPinSchema,
  newPin: pinSchema
    .refine(
      (pin) => !isGuessablePin(pin),
      'expected neither one repeated digit nor a run of digits',
    )
    .nullable()
    .meta({ description: 'Null removes the PIN' }),
});

export const sessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string(),
    createdAt: instantSchema,
    lastUsedAt: instantSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Session' });

/** `country`, `language` and `ageBand` fill a new account and never overwrite an existing one. */
export const verificationSchema = codeRequestSchema.extend({
  code: codeSchema,
  pin: currentPinSchema,
  deviceName: createTextSchema(MAX_DEVICE_NAME_LENGTH).optional(),
  ageBand: ageBandSchema.optional().meta({ description: 'Required to create an account' }),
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
export type IdentifierProof = z.infer<typeof identifierProofSchema>;
export type IdentifierChange = z.infer<typeof identifierChangeSchema>;
export type PinChange = z.infer<typeof pinChangeSchema>;
export type Session = z.infer<typeof sessionSchema>;
