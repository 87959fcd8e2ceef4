import type * as fr from '../fr/learn';

export const learn: typeof fr.learn = {};
