export const unprotectedSex = {};
