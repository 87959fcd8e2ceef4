import type * as fr from '../fr/cardLookup';

export const cardLookup: typeof fr.cardLookup = {};

export const cardLookupErrors: typeof fr.cardLookupErrors = {};
