import { z } from 'zod';

import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { definePublicRoute, defineRoute } from '../../http/route.ts';
import { idSchema } from '../../http/schemas.ts';
import { HOUR_MS } from '../../shared/time.ts';
import { parseIdentifier } from './identifier.ts';
import { sendCode } from './oneTimeCodes.ts';
import { changePin } from './pins.ts';
import {
  codeRequestSchema,
  pinChangeSchema,
  sentCodeSchema,
  sessionSchema,
  signInResultSchema,
  verificationSchema,
} from './schemas.ts';
import { listSessions, revokeSession } from './sessions.ts';
import { signIn } from './signIn.ts';

// High limits: carriers put thousands of subscribers behind one address.
const CODES_PER_ADDRESS: RateLimit = {
  name: 'codes-per-address',
  maxCount: 300,
  windowMs: HOUR_MS,
};
export const VERIFICATIONS_PER_ADDRESS: RateLimit = {
  name: 'verifications-per-address',
  maxCount: 1500,
  windowMs: HOUR_MS,
};

export const requestCodeRoute = definePublicRoute({
  operationId: 'requestCode',
  method: 'post',
  path: '/auth/request-code',
  summary: 'Send a one-time code by SMS or e-mail',
  body: codeRequestSchema,
  response: sentCodeSchema,
  async handle({ body, ipAddress }, dependencies) {
    const identifier = parseIdentifier(body.identifier, body.country);
    await enforceRateLimit(dependencies, CODES_PER_ADDRESS, ipAddress);
    await sendCode(dependencies, identifier, body.language);
    return { identifier: identifier.value };
  },
});

export const verifyCodeRoute = definePublicRoute({
  operationId: 'verifyCode',
  method: 'post',
  path: '/auth/verify',
  summary: 'Exchange a one-time code for a session token',
  body: verificationSchema,
  response: signInResultSchema,
  async handle({ body, ipAddress }, dependencies) {
    await enforceRateLimit(dependencies, VERIFICATIONS_PER_ADDRESS, ipAddress);
    return signIn(dependencies, body);
  },
});

export const signOutRoute = defineRoute({
  operationId: 'signOut',
  method: 'post',
  path: '/auth/sign-out',
  summary: "Revoke the caller's session",
  handle: ({ caller }, { db }) => revokeSession(db, caller.userId, caller.sessionId),
});

export const changePinRoute = defineRoute({
  operationId: 'changePin',
  method: 'put',
  path: '/me/pin',
  summary: "Set, change or remove the caller's PIN, and revoke the other sessions",
  body: pinChangeSchema,
  handle: ({ caller, body }, dependencies) => changePin(dependencies, caller, body),
});

export const listSessionsRoute = defineRoute({
  operationId: 'listSessions',
  method: 'get',
  path: '/me/sessions',
  summary: "List the caller's signed-in devices",
  response: z.object({ sessions: z.array(sessionSchema) }),
  handle: async ({ caller }, { db }) => ({ sessions: await listSessions(db, caller) }),
});

export const revokeSessionRoute = defineRoute({
  operationId: 'revokeSession',
  method: 'delete',
  path: '/me/sessions/:id',
  summary: "Sign out one of the caller's devices",
  params: z.object({ id: idSchema }),
  handle: ({ caller, params }, { db }) => revokeSession(db, caller.userId, params.id),
});
