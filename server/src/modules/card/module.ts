import type { ServerModule } from '../serverModule.ts';
import { CARD_ERROR_STATUSES } from './errors.ts';
import { CARD_ROUTES } from './routes.ts';

export const cardModule: ServerModule = { routes: CARD_ROUTES, errorStatuses: CARD_ERROR_STATUSES };
