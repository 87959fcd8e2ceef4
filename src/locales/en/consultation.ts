import type * as fr from '../fr/consultation';

export const consultation: typeof fr.consultation = {};

export const consultationErrors: typeof fr.consultationErrors = {};
