export const CONTRACEPTIVE_METHODS = [
  'pill',
  'injection',
  'implant',
  'copperIud',
  'hormonalIud',
  'condom',
] as const;
export const DAILY_PURPOSES = ['pill', 'supplement'] as const;

export type ContraceptiveMethod = (typeof CONTRACEPTIVE_METHODS)[number];
export type DailyPurpose = (typeof DAILY_PURPOSES)[number];
