import { z } from 'zod';

import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { defineRoute } from '../../http/route.ts';
import { instantSchema } from '../../http/schemas.ts';
import { HOUR_MS } from '../../shared/time.ts';
import { expireBookingRequests } from './deadlines.ts';
import { getProfessionalProfile } from './professionals.ts';
import {
  idParamsSchema,
  professionalProfileSchema,
  slotBatchResultSchema,
  slotBatchSchema,
  slotSchema,
} from './schemas.ts';
import {
  countFreeSlots,
  listOwnSlots,
  publishSlots,
  removeFreeSlots,
  removeSlot,
} from './slots.ts';

const BATCHES_PER_PROFESSIONAL: RateLimit = {
  name: 'slot-batches-per-professional',
  maxCount: 200,
  windowMs: HOUR_MS,
};

const getOwnProfileRoute = defineRoute({
  operationId: 'getProfessionalProfile',
  method: 'get',
  path: '/me/professional',
  summary: "Get the caller's professional profile and number of free slots",
  role: 'pro',
  response: z
    .object({ profile: professionalProfileSchema, freeSlotCount: z.number() })
    .meta({ id: 'ProfessionalOverview' }),
  handle: async ({ caller }, { db, clock }) => ({
    profile: await getProfessionalProfile(db, caller.userId),
    freeSlotCount: await countFreeSlots(db, caller.userId, clock.now()),
  }),
});

const listOwnSlotsRoute = defineRoute({
  operationId: 'listOwnSlots',
  method: 'get',
  path: '/slots',
  summary: "List the caller's upcoming slots",
  role: 'pro',
  response: z.object({ slots: z.array(slotSchema) }),
  async handle({ caller }, dependencies) {
    await expireBookingRequests(dependencies);
    return { slots: await listOwnSlots(dependencies.db, caller.userId, dependencies.clock.now()) };
  },
});

const publishSlotsRoute = defineRoute({
  operationId: 'publishSlots',
  method: 'post',
  path: '/slots',
  summary: 'Publish slots, skipping those that overlap an existing one',
  role: 'pro',
  body: slotBatchSchema,
  response: slotBatchResultSchema,
  async handle({ caller, body }, dependencies) {
    await enforceRateLimit(dependencies, BATCHES_PER_PROFESSIONAL, caller.userId);
    return publishSlots(dependencies.db, caller.userId, body, dependencies.clock.now());
  },
});

const removeSlotRoute = defineRoute({
  operationId: 'removeSlot',
  method: 'delete',
  path: '/slots/:id',
  summary: 'Remove a slot that has no booking',
  role: 'pro',
  params: idParamsSchema,
  handle: ({ caller, params }, { db, clock }) =>
    removeSlot(db, caller.userId, params.id, clock.now()),
});

const removeFreeSlotsRoute = defineRoute({
  operationId: 'removeFreeSlots',
  method: 'delete',
  path: '/slots',
  summary: 'Remove the slots that start in [from, to) and have no booking',
  role: 'pro',
  query: z.object({ from: instantSchema, to: instantSchema }),
  handle({ caller, query }, { db, clock }) {
    const range = { from: new Date(query.from), to: new Date(query.to) };
    return removeFreeSlots(db, caller.userId, range, clock.now());
  },
});

export const PROFESSIONAL_ROUTES = [
  getOwnProfileRoute,
  listOwnSlotsRoute,
  publishSlotsRoute,
  removeSlotRoute,
  removeFreeSlotsRoute,
];
