import type { ServerModule } from '../serverModule.ts';

export const assistantModule: ServerModule = { routes: [] };
