import type * as fr from '../fr/chat';

export const chat: typeof fr.chat = {};
