import type * as fr from '../fr/card';

export const card: typeof fr.card = {};
