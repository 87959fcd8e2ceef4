import { z } from 'zod';

import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { defineRoute } from '../../http/route.ts';
import { idSchema } from '../../http/schemas.ts';
import { HOUR_MS } from '../../shared/time.ts';
import { performBookingAction } from './actions.ts';
import { expireBookingRequests } from './deadlines.ts';
import {
  getParticipantBooking,
  listCurrentBookings,
  listEndedBookings,
  serializeBooking,
} from './queries.ts';
import { requestBooking } from './requestBooking.ts';
import {
  bookingListSchema,
  bookingPageSchema,
  bookingPatchSchema,
  bookingRequestSchema,
  bookingSchema,
  idParamsSchema,
} from './schemas.ts';

/** Each request sends the professional a message. */
const REQUESTS_PER_MEMBER: RateLimit = {
  name: 'booking-requests-per-member',
  maxCount: 20,
  windowMs: HOUR_MS,
};

const listBookingsRoute = defineRoute({
  operationId: 'listBookings',
  method: 'get',
  path: '/bookings',
  summary: "List the caller's open bookings and the latest ended ones",
  response: bookingListSchema,
  handle: async ({ caller }, { db, clock }) => ({
    ...(await listCurrentBookings(db, caller, clock.now())),
    // Read before the list, so a concurrent change makes the app fetch again.
    revision: caller.bookingsRevision,
  }),
});

const listHistoryRoute = defineRoute({
  operationId: 'listBookingHistory',
  method: 'get',
  path: '/bookings/history',
  summary: "List a page of the caller's ended bookings, latest first",
  query: z.object({ cursor: idSchema.optional() }),
  response: bookingPageSchema,
  handle: ({ caller, query }, { db }) => listEndedBookings(db, caller, query.cursor),
});

const getBookingRoute = defineRoute({
  operationId: 'getBooking',
  method: 'get',
  path: '/bookings/:id',
  summary: "Get one of the caller's bookings",
  params: idParamsSchema,
  response: bookingSchema,
  handle: async ({ caller, params }, { db, clock }) =>
    serializeBooking(await getParticipantBooking(db, params.id, caller.userId, clock.now())),
});

const requestBookingRoute = defineRoute({
  operationId: 'requestBooking',
  method: 'post',
  path: '/bookings',
  summary: 'Request a slot that is free or that the caller holds',
  role: 'member',
  body: bookingRequestSchema,
  response: bookingSchema,
  async handle({ caller, body }, dependencies) {
    const { db, clock } = dependencies;
    await enforceRateLimit(dependencies, REQUESTS_PER_MEMBER, caller.userId);
    await expireBookingRequests(dependencies);
    return serializeBooking(await requestBooking(db, caller.userId, body, clock.now()));
  },
});

const updateBookingRoute = defineRoute({
  operationId: 'updateBooking',
  method: 'patch',
  path: '/bookings/:id',
  summary: 'Accept, decline, cancel or end a booking',
  params: idParamsSchema,
  body: bookingPatchSchema,
  response: bookingSchema,
  handle: async ({ caller, params, body }, { db, clock }) =>
    serializeBooking(
      await performBookingAction(db, params.id, caller.userId, body.action, clock.now()),
    ),
});

/** `/bookings/history` precedes `/bookings/:id`, which also matches its path. */
export const BOOKING_ROUTES = [
  listBookingsRoute,
  listHistoryRoute,
  getBookingRoute,
  requestBookingRoute,
  updateBookingRoute,
];
