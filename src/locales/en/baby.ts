import type * as fr from '../fr/baby';

export const baby: typeof fr.baby = {};
