import { deleteExpiredRateLimits } from '../../http/rateLimit.ts';
import type { ServerModule } from '../serverModule.ts';
import { registerAuthCommands } from './commands.ts';
import { AUTH_ERROR_STATUSES } from './errors.ts';
import { deleteExpiredCodes } from './oneTimeCodes.ts';
import {
  changePinRoute,
  listSessionsRoute,
  requestCodeRoute,
  revokeSessionRoute,
  signOutRoute,
  verifyCodeRoute,
} from './routes.ts';
import { deleteExpiredSessions } from './sessions.ts';

export const authModule: ServerModule = {
  routes: [
    requestCodeRoute,
    verifyCodeRoute,
    signOutRoute,
    changePinRoute,
    listSessionsRoute,
    revokeSessionRoute,
  ],
  errorStatuses: AUTH_ERROR_STATUSES,
  periodicJobs: [
    { name: 'deleteExpiredCodes', schedule: '5 * * * *', run: deleteExpiredCodes },
    { name: 'deleteExpiredRateLimits', schedule: '10 * * * *', run: deleteExpiredRateLimits },
    { name: 'deleteExpiredSessions', schedule: '15 2 * * *', run: deleteExpiredSessions },
  ],
  registerCommands: registerAuthCommands,
};
