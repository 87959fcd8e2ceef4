import type { ServerModule } from '../serverModule.ts';

export const bookingModule: ServerModule = { routes: [] };
