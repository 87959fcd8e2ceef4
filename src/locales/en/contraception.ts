import type * as fr from '../fr/contraception';

export const contraception: typeof fr.contraception = {};
