export const baby = {};
