import type * as fr from '../fr/urgentHelp';

export const urgentHelp: typeof fr.urgentHelp = {};
