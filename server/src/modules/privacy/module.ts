import type { ServerModule } from '../serverModule.ts';
import { applyDueResets } from './accountReset.ts';
import { registerPrivacyCommands } from './commands.ts';
import { purgeDeletedUsers } from './deletion.ts';
import { exportDataRoute, requestDeletionRoute, resetAccountRoute } from './routes.ts';

export const privacyModule: ServerModule = {
  routes: [exportDataRoute, requestDeletionRoute, resetAccountRoute],
  periodicJobs: [
    { name: 'applyDueResets', schedule: '20 * * * *', run: applyDueResets },
    { name: 'purgeDeletedUsers', schedule: '25 * * * *', run: purgeDeletedUsers },
  ],
  registerCommands: registerPrivacyCommands,
};
