export const COUNTRIES = ['BJ', 'BF', 'CI', 'TG'] as const;
export const LANGUAGES = ['fr', 'en'] as const;
export const AGE_BANDS = ['<15', '15-19', '20-24', '25+'] as const;
export const ROLES = ['member', 'pro'] as const;

export type Country = (typeof COUNTRIES)[number];
export type Language = (typeof LANGUAGES)[number];
export type AgeBand = (typeof AGE_BANDS)[number];
export type Role = (typeof ROLES)[number];

export const MAX_DISPLAY_NAME_LENGTH = 40;
