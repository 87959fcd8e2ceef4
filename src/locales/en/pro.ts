import type * as fr from '../fr/pro';

export const pro: typeof fr.pro = {};

export const proErrors: typeof fr.proErrors = {};
