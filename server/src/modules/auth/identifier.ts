import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import type { Country } from '../../shared/profile.ts';
import { createAuthError } from './errors.ts';

export interface Identifier {
  kind: 'phone' | 'email';
  /** An E.164 number or a lower-case e-mail address. */
  value: string;
}

const BENIN_CALLING_CODE = '229';
const IVORY_COAST_CALLING_CODE = '225';
const OLD_NUMBER_LENGTH = 8;

/** Wider than the library's assigned ranges, which lag behind the carriers' new prefixes. */
const NATIONAL_NUMBER_PATTERNS: Partial<Record<string, RegExp>> = {
  [BENIN_CALLING_CODE]: /^01\d{8}$/,
  [IVORY_COAST_CALLING_CODE]: /^0[157]\d{8}$/,
  '226': /^\d{8}$/,
  '228': /^\d{8}$/,
};

function parseEmail(input: string): string {
  const email = input.toLowerCase();
  if (!z.email().safeParse(email).success) {
    throw createAuthError('email_invalid', 'identifier is not a valid e-mail address');
  }
  return email;
}

function parsePhone(input: string, defaultCountry: Country): string {
  const parsed = parsePhoneNumberFromString(input, { defaultCountry });
  if (!parsed) {
    throw createAuthError('phone_invalid', 'identifier is not a phone number');
  }
  const callingCode = parsed.countryCallingCode;
  const pattern = NATIONAL_NUMBER_PATTERNS[callingCode];
  if (!pattern) {
    throw createAuthError(
      'phone_country_unsupported',
      `calling code +${callingCode} is not supported`,
    );
  }

  const hasOldLength = parsed.nationalNumber.length === OLD_NUMBER_LENGTH;
  if (hasOldLength && callingCode === IVORY_COAST_CALLING_CODE) {
    // The two digits added in 2021 depend on the carrier, so they cannot be derived.
    throw createAuthError('phone_needs_ten_digits', 'number has 8 digits, expected 10 for +225');
  }
  const prefix = hasOldLength && callingCode === BENIN_CALLING_CODE ? '01' : '';
  const nationalNumber = prefix + parsed.nationalNumber;
  if (!pattern.test(nationalNumber)) {
    throw createAuthError('phone_invalid', `number is not a mobile number for +${callingCode}`);
  }
  return `+${callingCode}${nationalNumber}`;
}

/** Normalizes a typed phone number or e-mail address. A number without a prefix is in `defaultCountry`. */
export function parseIdentifier(input: string, defaultCountry: Country): Identifier {
  // Text pasted from a contacts app carries invisible direction marks.
  const text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (text.includes('@')) {
    return { kind: 'email', value: parseEmail(text) };
  }
  return { kind: 'phone', value: parsePhone(text, defaultCountry) };
}
