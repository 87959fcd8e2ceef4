import type { ServerModule } from '../serverModule.ts';
import { deleteAiMessagesRoute, listAiMessagesRoute, sendAiMessageRoute } from './routes.ts';

export const assistantModule: ServerModule = {
  routes: [sendAiMessageRoute, listAiMessagesRoute, deleteAiMessagesRoute],
};
