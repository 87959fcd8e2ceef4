export const pregnancy = {};
