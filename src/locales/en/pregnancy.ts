import type * as fr from '../fr/pregnancy';

export const pregnancy: typeof fr.pregnancy = {};
