import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { defineRoute } from '../../http/route.ts';
import { CARD_SHARE_DURATION_MINUTES } from '../../shared/cardSummary.ts';
import { HOUR_MS, MINUTE_MS } from '../../shared/time.ts';
import { lookUpCard } from './lookup.ts';
import { cardCodeBodySchema, cardSharingSchema, cardSummarySchema } from './schemas.ts';
import { getSharing, revokeCard, startShare } from './shares.ts';

export const SHARES_PER_MEMBER: RateLimit = {
  name: 'card-shares-per-member',
  maxCount: 20,
  windowMs: HOUR_MS,
};

export const LOOKUPS_PER_PROFESSIONAL: RateLimit = {
  name: 'card-lookups-per-professional',
  maxCount: 20,
  windowMs: 10 * MINUTE_MS,
};

const getSharingRoute = defineRoute({
  operationId: 'getCardSharing',
  method: 'get',
  path: '/me/card-share',
  summary: "Get the caller's share window and the professionals who looked her card up",
  role: 'member',
  response: cardSharingSchema,
  handle: ({ caller }, { db, clock }) => getSharing(db, caller.userId, clock.now()),
});

const startShareRoute = defineRoute({
  operationId: 'startCardShare',
  method: 'put',
  path: '/me/card-share',
  summary: `Allow lookups of the caller's card for ${CARD_SHARE_DURATION_MINUTES} minutes`,
  role: 'member',
  body: cardCodeBodySchema,
  response: cardSharingSchema,
  async handle({ caller, body }, dependencies) {
    const { db, clock } = dependencies;
    await enforceRateLimit(dependencies, SHARES_PER_MEMBER, caller.userId);
    await startShare(db, caller.userId, body.cardCode, clock.now());
    return getSharing(db, caller.userId, clock.now());
  },
});

const stopShareRoute = defineRoute({
  operationId: 'stopCardShare',
  method: 'delete',
  path: '/me/card-share',
  summary: "End the caller's share window",
  role: 'member',
  response: cardSharingSchema,
  async handle({ caller }, { db, clock }) {
    await revokeCard(db, caller.userId);
    return getSharing(db, caller.userId, clock.now());
  },
});

const lookUpCardRoute = defineRoute({
  operationId: 'lookUpCard',
  method: 'post',
  path: '/card-lookups',
  summary: 'Read a shared card. An unknown code and an unshared code get the same answer',
  role: 'pro',
  body: cardCodeBodySchema,
  response: cardSummarySchema,
  async handle({ caller, body }, dependencies) {
    await enforceRateLimit(dependencies, LOOKUPS_PER_PROFESSIONAL, caller.userId);
    return lookUpCard(dependencies.db, caller.userId, body.cardCode, dependencies.clock.now());
  },
});

export const CARD_ROUTES = [getSharingRoute, startShareRoute, stopShareRoute, lookUpCardRoute];
