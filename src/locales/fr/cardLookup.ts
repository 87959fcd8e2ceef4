export const cardLookup = {};

export const cardLookupErrors = {};
