export type CardServices = Record<never, never>;
