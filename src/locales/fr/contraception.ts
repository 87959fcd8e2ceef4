export const contraception = {};
