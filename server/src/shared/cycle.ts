export const CYCLE_LENGTH = { min: 21, max: 45, default: 28 } as const;
export const PERIOD_LENGTH = { min: 2, max: 10, default: 5 } as const;

export const FLOW_LEVELS = ['light', 'medium', 'heavy'] as const;
