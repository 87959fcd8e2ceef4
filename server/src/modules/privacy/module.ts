import type { ServerModule } from '../serverModule.ts';

export const privacyModule: ServerModule = { routes: [] };
