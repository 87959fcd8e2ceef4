// An unanswered request holds its slot, so these routes expire overdue requests first.
import { z } from 'zod';

import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { defineRoute } from '../../http/route.ts';
import { HOUR_MS } from '../../shared/time.ts';
import { listAvailableProfessionals, listAvailableSlots } from './availability.ts';
import { expireBookingRequests } from './deadlines.ts';
import { holdSlot, releaseHold } from './holds.ts';
import {
  holdSchema,
  idParamsSchema,
  listedProfessionalSchema,
  professionalFilterSchema,
  slotSchema,
} from './schemas.ts';

const HOLDS_PER_MEMBER: RateLimit = { name: 'holds-per-member', maxCount: 120, windowMs: HOUR_MS };

const listProfessionalsRoute = defineRoute({
  operationId: 'listProfessionals',
  method: 'get',
  path: '/pros',
  summary: 'List verified professionals who have a free slot, soonest first',
  role: 'member',
  query: professionalFilterSchema,
  response: z.object({ professionals: z.array(listedProfessionalSchema) }),
  async handle({ caller, query }, dependencies) {
    const { db, clock } = dependencies;
    await expireBookingRequests(dependencies);
    return {
      professionals: await listAvailableProfessionals(db, caller.userId, query, clock.now()),
    };
  },
});

const listAvailableSlotsRoute = defineRoute({
  operationId: 'listAvailableSlots',
  method: 'get',
  path: '/pros/:id/slots',
  summary: "List a professional's next free slots",
  role: 'member',
  params: idParamsSchema,
  query: professionalFilterSchema.pick({ mode: true }),
  response: z.object({ slots: z.array(slotSchema) }),
  async handle({ caller, params, query }, dependencies) {
    const { db, clock } = dependencies;
    await expireBookingRequests(dependencies);
    const filter = { proId: params.id, mode: query.mode };
    return { slots: await listAvailableSlots(db, caller.userId, filter, clock.now()) };
  },
});

const holdSlotRoute = defineRoute({
  operationId: 'holdSlot',
  method: 'put',
  path: '/slots/:id/hold',
  summary: "Hold a slot for 5 minutes, replacing the caller's previous hold",
  role: 'member',
  params: idParamsSchema,
  response: holdSchema,
  async handle({ caller, params }, dependencies) {
    await enforceRateLimit(dependencies, HOLDS_PER_MEMBER, caller.userId);
    await expireBookingRequests(dependencies);
    const now = dependencies.clock.now();
    const heldUntil = await holdSlot(dependencies.db, params.id, caller.userId, now);
    return { heldUntil: heldUntil.toISOString(), serverTime: now.toISOString() };
  },
});

const releaseHoldRoute = defineRoute({
  operationId: 'releaseHold',
  method: 'delete',
  path: '/slots/:id/hold',
  summary: "Release the caller's hold on a slot",
  role: 'member',
  params: idParamsSchema,
  handle: ({ caller, params }, { db }) => releaseHold(db, caller.userId, params.id),
});

export const AVAILABILITY_ROUTES = [
  listProfessionalsRoute,
  listAvailableSlotsRoute,
  holdSlotRoute,
  releaseHoldRoute,
];
