import type { ServerModule } from '../serverModule.ts';

export const consultationModule: ServerModule = { routes: [] };
