export const urgentHelp = {};
