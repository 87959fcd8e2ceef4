import type * as fr from '../fr/privacy';

export const privacy: typeof fr.privacy = {};

export const privacyErrors: typeof fr.privacyErrors = {};
