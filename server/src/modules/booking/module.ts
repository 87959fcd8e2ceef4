import type { ServerModule } from '../serverModule.ts';
import { AVAILABILITY_ROUTES } from './availabilityRoutes.ts';
import { BOOKING_ROUTES } from './bookingRoutes.ts';
import { registerProfessionalCommands } from './commands.ts';
import { endOverdueConsultations, expireBookingRequests } from './deadlines.ts';
import { BOOKING_ERROR_STATUSES } from './errors.ts';
import { expireSlotHolds } from './holds.ts';
import { PROFESSIONAL_ROUTES } from './professionalRoutes.ts';
import { sendRequestAlertJob } from './requestAlert.ts';
import { deleteUnusedSlots } from './slots.ts';

const EVERY_MINUTE = '* * * * *';

export const bookingModule: ServerModule = {
  routes: [...AVAILABILITY_ROUTES, ...BOOKING_ROUTES, ...PROFESSIONAL_ROUTES],
  errorStatuses: BOOKING_ERROR_STATUSES,
  registerCommands: registerProfessionalCommands,
  queuedJobs: [sendRequestAlertJob],
  periodicJobs: [
    { name: 'expireSlotHolds', schedule: EVERY_MINUTE, run: expireSlotHolds },
    { name: 'expireBookingRequests', schedule: EVERY_MINUTE, run: expireBookingRequests },
    { name: 'endOverdueConsultations', schedule: EVERY_MINUTE, run: endOverdueConsultations },
    { name: 'deleteUnusedSlots', schedule: '40 3 * * *', run: deleteUnusedSlots },
  ],
};
