export const ELAPSED_TIMES = [
  'within24Hours',
  'within72Hours',
  'within120Hours',
  'over120Hours',
  'unknown',
] as const;

const TREATMENTS = ['hivProphylaxis', 'emergencyContraception'] as const;

export type ElapsedTime = (typeof ELAPSED_TIMES)[number];
export type Treatment = (typeof TREATMENTS)[number];

/** `expiring` means that the answer's range reaches the time limit, so only hours may remain. */
export type Availability = 'available' | 'expiring' | 'unknown' | 'expired';

export interface TreatmentOption {
  treatment: Treatment;
  availability: Availability;
}

export interface CarePlan {
  /** The option whose time limit comes first. It decides where she is sent. */
  priority: Treatment | 'testing';
  possibleOptions: TreatmentOption[];
  expiredOptions: TreatmentOption[];
}

/** WHO's limits, counted from the intercourse. */
const TIME_LIMIT_HOURS: Record<Treatment, number> = {
  hivProphylaxis: 72,
  emergencyContraception: 120,
};

const HOUR_RANGES = {
  within24Hours: { minHours: 0, maxHours: 24 },
  within72Hours: { minHours: 24, maxHours: 72 },
  within120Hours: { minHours: 72, maxHours: 120 },
  over120Hours: { minHours: 120, maxHours: Infinity },
};

function getAvailability(treatment: Treatment, elapsedTime: ElapsedTime): Availability {
  if (elapsedTime === 'unknown') {
    return 'unknown';
  }
  const { minHours, maxHours } = HOUR_RANGES[elapsedTime];
  const limitHours = TIME_LIMIT_HOURS[treatment];
  if (minHours >= limitHours) {
    return 'expired';
  }
  return maxHours >= limitHours ? 'expiring' : 'available';
}

export function planCare(elapsedTime: ElapsedTime): CarePlan {
  const options = TREATMENTS.map((treatment) => ({
    treatment,
    availability: getAvailability(treatment, elapsedTime),
  }));
  const possibleOptions = options.filter(({ availability }) => availability !== 'expired');
  return {
    priority: possibleOptions[0]?.treatment ?? 'testing',
    possibleOptions,
    expiredOptions: options.filter(({ availability }) => availability === 'expired'),
  };
}
