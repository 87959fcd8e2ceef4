import { InvalidArgumentError, Option } from 'commander';

import { createTextSchema } from '../../http/schemas.ts';
import { BOOKING_TOPICS, SPECIALTIES } from '../../shared/booking.ts';
import { COUNTRIES, LANGUAGES, MAX_DISPLAY_NAME_LENGTH } from '../../shared/profile.ts';

function parseDisplayName(input: string): string {
  const result = createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1).safeParse(input);
  if (!result.success) {
    throw new InvalidArgumentError(`Expected 1 to ${MAX_DISPLAY_NAME_LENGTH} characters.`);
  }
  return result.data;
}

function createListOption(flags: string, allowedValues: readonly string[]): Option {
  const allowedText = allowedValues.join(', ');
  return new Option(flags, `comma-separated, from: ${allowedText}`).argParser((input) => {
    const values = input.split(',').map((item) => {
      const value = allowedValues.find(
        (allowed) => allowed.toLowerCase() === item.trim().toLowerCase(),
      );
      if (!value) {
        throw new InvalidArgumentError(`"${item}" is not one of: ${allowedText}.`);
      }
      return value;
    });
    return [...new Set(values)];
  });
}

/** One option for each key of ProfessionalFields. */
export function createProfessionalOptions(): Option[] {
  return [
    new Option('--display-name <name>', 'the name that members see').argParser(parseDisplayName),
    new Option('--specialty <specialty>', 'profession').choices(SPECIALTIES),
    createListOption('--topics <topics>', BOOKING_TOPICS),
    createListOption('--countries <countries>', COUNTRIES),
    createListOption('--languages <languages>', LANGUAGES),
  ];
}
