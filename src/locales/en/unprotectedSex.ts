import type * as fr from '../fr/unprotectedSex';

export const unprotectedSex: typeof fr.unprotectedSex = {};
