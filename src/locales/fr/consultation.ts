export const consultation = {};

export const consultationErrors = {};
