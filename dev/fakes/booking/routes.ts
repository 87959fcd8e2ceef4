import { BOOKING_TOPICS } from '@shared/booking';

import type { FakeRouter } from '../fakeRouter';

/** Answers as a server without slots or bookings, whose professionals are verified. */
export function addBookingRoutes(router: FakeRouter): void {
  router.setHandler('get', '/bookings', () => ({ bookings: [], historyCursor: null, revision: 0 }));
  router.setHandler('get', '/pros', () => ({ professionals: [] }));
  router.setHandler('get', '/slots', () => ({ slots: [] }));
  router.setHandler('get', '/me/professional', () => ({
    profile: {
      id: '00000000-0000-4000-8000-000000000001',
      displayName: 'Akossiwa Mensah',
      specialty: 'midwife',
      topics: [...BOOKING_TOPICS],
      countries: ['TG'],
      languages: ['fr'],
      status: 'verified' as const,
    },
    freeSlotCount: 0,
  }));
}
