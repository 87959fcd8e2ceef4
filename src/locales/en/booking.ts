import type * as fr from '../fr/booking';

export const booking: typeof fr.booking = {};

export const bookingErrors: typeof fr.bookingErrors = {};
