import type { ServerModule } from '../serverModule.ts';

export const contentModule: ServerModule = { routes: [] };
