export type PrivacyServices = Record<never, never>;
