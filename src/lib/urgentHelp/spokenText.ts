import { listEmergencyNumbers, type EmergencyPurpose } from '@shared/emergencyNumbers';
import type { Country } from '@shared/profile';
import type { TFunction } from 'i18next';

import { DANGER_SIGN_GROUPS } from './dangerSigns';

/** Ends each text with punctuation, so that the voice pauses after a title. */
export function joinSentences(texts: readonly string[]): string {
  return texts.map((text) => (/[.?!]$/.test(text) ? text : `${text}.`)).join(' ');
}

/** The spoken form of EmergencyNumbers. */
export function describeEmergencyNumbers(
  t: TFunction,
  country: Country | null,
  purposes: readonly EmergencyPurpose[],
): string {
  if (!country) {
    return t('urgentHelp.numbers.chooseCountry');
  }
  return joinSentences(
    listEmergencyNumbers(country, purposes).flatMap(({ service, phoneNumber, note }) => [
      `${t(`urgentHelp.numbers.services.${service}`)}, ${phoneNumber}`,
      ...(note ? [t(`urgentHelp.numbers.notes.${note}`)] : []),
    ]),
  );
}

/** The spoken form of DangerSignGroupTiles. */
export function describeDangerSignGroups(t: TFunction): string {
  return joinSentences([
    t('urgentHelp.dangerSigns.chooseGroup'),
    ...DANGER_SIGN_GROUPS.map((group) => t(`urgentHelp.groups.${group}.title`)),
  ]);
}
