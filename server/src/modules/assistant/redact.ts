const PLACEHOLDER = '[removed]';
const MIN_NAME_LENGTH = 2;
const CODE_SEPARATOR = '[\\s.\\-–]*';

const EMAIL_ADDRESS = /[^\s@]+\s?@\s?[^\s@]+/g;
/** Eight digits or more, the length of the shortest number in the four countries. */
const PHONE_NUMBER = /[+(]*\d(?:[\s.\-–/()_]{0,3}\d){7,}/g;
const CALENDAR_DATE = /^(?:[0-3]\d[./-][01]\d[./-]20\d\d|20\d\d-[01]\d-[0-3]\d)$/;

export interface MemberIdentifiers {
  displayName: string;
  /** Her current code and those that she replaced. */
  cardCodes: string[];
}

/** Matches each word of a nickname in decomposed text, whatever its case and accents. */
function buildNamePatterns(displayName: string): RegExp[] {
  const words =
    displayName
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .match(/\p{L}+/gu) ?? [];
  return words
    .filter((word) => word.length >= MIN_NAME_LENGTH)
    .map((word) => {
      const letters = [...word].map((letter) => `${letter}\\p{M}*`).join('');
      return new RegExp(`(?<![\\p{L}\\p{M}])${letters}\\d*(?![\\p{L}\\p{M}])`, 'giu');
    });
}

/** Removes e-mail addresses, phone numbers, the nickname and the card code from `text`. */
export function redactIdentifiers(
  text: string,
  { displayName, cardCodes }: MemberIdentifiers,
): string {
  const cardPatterns = cardCodes.map((code) => new RegExp([...code].join(CODE_SEPARATOR), 'gi'));
  const patterns = [EMAIL_ADDRESS, ...cardPatterns, ...buildNamePatterns(displayName)];
  return patterns
    .reduce((result, pattern) => result.replace(pattern, PLACEHOLDER), text.normalize('NFKD'))
    .replace(PHONE_NUMBER, (digits) => (CALENDAR_DATE.test(digits) ? digits : PLACEHOLDER))
    .normalize('NFC');
}
