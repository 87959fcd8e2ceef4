export const booking = {};

export const bookingErrors = {};
