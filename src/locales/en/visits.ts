import type * as fr from '../fr/visits';

export const visits: typeof fr.visits = {};
