import type { Country } from './profile.ts';

export const EMERGENCY_PURPOSES = ['medical', 'police', 'violence', 'child'] as const;

export type EmergencyPurpose = (typeof EMERGENCY_PURPOSES)[number];
export type EmergencyService = 'rescue' | 'samu' | 'police' | 'violence' | 'child';

export interface EmergencyNumber {
  service: EmergencyService;
  phoneNumber: string;
  /** What the caller must know before dialling. */
  note?: 'ouagadougouAndBoboOnly' | 'answeredByPolice';
}

const PURPOSE_BY_SERVICE: Record<EmergencyService, EmergencyPurpose> = {
  rescue: 'medical',
  samu: 'medical',
  police: 'police',
  violence: 'violence',
  child: 'child',
};

/** Sources are in docs/urgent-help.md. No source confirms a SAMU line in Benin or Togo. */
const EMERGENCY_NUMBERS: Record<Country, readonly EmergencyNumber[]> = {
  BJ: [
    { service: 'rescue', phoneNumber: '118' },
    { service: 'police', phoneNumber: '117' },
    { service: 'violence', phoneNumber: '114' },
    { service: 'child', phoneNumber: '138' },
  ],
  BF: [
    { service: 'rescue', phoneNumber: '18' },
    { service: 'samu', phoneNumber: '15', note: 'ouagadougouAndBoboOnly' },
    { service: 'police', phoneNumber: '17' },
    { service: 'violence', phoneNumber: '80 00 12 87' },
    { service: 'child', phoneNumber: '116' },
  ],
  CI: [
    { service: 'rescue', phoneNumber: '180' },
    { service: 'samu', phoneNumber: '185' },
    { service: 'police', phoneNumber: '170' },
    { service: 'violence', phoneNumber: '1308' },
    { service: 'child', phoneNumber: '116' },
  ],
  TG: [
    { service: 'rescue', phoneNumber: '118' },
    { service: 'police', phoneNumber: '117' },
    { service: 'violence', phoneNumber: '1014', note: 'answeredByPolice' },
    { service: 'child', phoneNumber: '1011' },
  ],
};

/** Returns the numbers of `country` in the order of `purposes`. */
export function listEmergencyNumbers(
  country: Country,
  purposes: readonly EmergencyPurpose[],
): EmergencyNumber[] {
  return purposes.flatMap((purpose) =>
    EMERGENCY_NUMBERS[country].filter(({ service }) => PURPOSE_BY_SERVICE[service] === purpose),
  );
}
