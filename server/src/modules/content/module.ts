import type { ServerModule } from '../serverModule.ts';
import { registerContentCommands } from './commands.ts';
import { listContentRoute } from './routes.ts';

export const contentModule: ServerModule = {
  routes: [listContentRoute],
  registerCommands: registerContentCommands,
};
