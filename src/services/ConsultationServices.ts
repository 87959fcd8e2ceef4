export type ConsultationServices = Record<never, never>;
