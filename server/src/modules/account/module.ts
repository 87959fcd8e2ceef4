import type { ServerModule } from '../serverModule.ts';
import { changeIdentifierRoute, getProfileRoute, updateProfileRoute } from './routes.ts';

export const accountModule: ServerModule = {
  routes: [getProfileRoute, updateProfileRoute, changeIdentifierRoute],
};
