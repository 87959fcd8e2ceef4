import type { ServerModule } from '../serverModule.ts';
import {
  callEndReasonSchema,
  callSignalSchema,
  clientEventSchema,
  serverEventSchema,
} from './events.ts';
import { deleteExpiredConnections } from './presence.ts';
import { CONSULTATION_ROUTES } from './routes.ts';
import { deleteExpiredSignals } from './signals.ts';
import { attachSocketServer } from './socketServer.ts';

export const consultationModule: ServerModule = {
  routes: CONSULTATION_ROUTES,
  componentSchemas: {
    RoomClientEvent: clientEventSchema,
    RoomServerEvent: serverEventSchema,
    CallSignal: callSignalSchema,
    CallEndReason: callEndReasonSchema,
  },
  periodicJobs: [
    { name: 'deleteExpiredConnections', schedule: '* * * * *', run: deleteExpiredConnections },
    { name: 'deleteExpiredSignals', schedule: '* * * * *', run: deleteExpiredSignals },
  ],
  attach: attachSocketServer,
};
