import type { TFunction } from 'i18next';

import type { TreatmentOption } from './planCare';

interface TreatmentTexts {
  title: string;
  status: string;
  message: string;
  timeLimit: string;
}

export function describeTreatment(
  t: TFunction,
  { treatment, availability }: TreatmentOption,
): TreatmentTexts {
  const messageKey = availability === 'expired' ? 'expiredMessage' : 'message';
  return {
    title: t(`unprotectedSex.treatments.${treatment}.title`),
    status: t(`unprotectedSex.availability.${availability}`),
    message: t(`unprotectedSex.treatments.${treatment}.${messageKey}`),
    timeLimit: t(`unprotectedSex.treatments.${treatment}.timeLimit`),
  };
}
