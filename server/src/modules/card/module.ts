import type { ServerModule } from '../serverModule.ts';

export const cardModule: ServerModule = { routes: [] };
