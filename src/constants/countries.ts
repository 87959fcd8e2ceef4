import type { Country } from '@shared/profile';

interface CountryDetails {
  callingCode: string;
  examplePhoneNumber: string;
  dataProtection: { law: string; authority: string };
}

export const COUNTRY_DETAILS: Record<Country, CountryDetails> = {
  BJ: {
    callingCode: '+229',
    examplePhoneNumber: '01 90 12 34 56',
    dataProtection: { law: '2017-20', authority: 'APDP' },
  },
  BF: {
    callingCode: '+226',
    examplePhoneNumber: '70 12 34 56',
    dataProtection: { law: '001-2021/AN', authority: 'CIL' },
  },
  CI: {
    callingCode: '+225',
    examplePhoneNumber: '07 01 23 45 67',
    dataProtection: { law: '2013-450', authority: 'ARTCI' },
  },
  TG: {
    callingCode: '+228',
    examplePhoneNumber: '90 12 34 56',
    dataProtection: { law: '2019-014', authority: 'IPDCP' },
  },
};
