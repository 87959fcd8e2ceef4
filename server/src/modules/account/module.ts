import type { ServerModule } from '../serverModule.ts';
import { getProfileRoute, updateProfileRoute } from './routes.ts';

export const accountModule: ServerModule = { routes: [getProfileRoute, updateProfileRoute] };
