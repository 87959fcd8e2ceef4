import { createHttpError } from '../../http/errors.ts';
import { defineRoute } from '../../http/route.ts';
import { identifierChangeSchema } from '../auth/schemas.ts';
import { changeIdentifier } from './changeIdentifier.ts';
import { profilePatchSchema, userSchema } from './schemas.ts';
import { getUser, serializeUser, updateProfile } from './service.ts';

export const getProfileRoute = defineRoute({
  operationId: 'getProfile',
  method: 'get',
  path: '/me',
  summary: "Get the caller's profile",
  response: userSchema,
  handle: async ({ caller }, { db }) => serializeUser(await getUser(db, caller.userId)),
});

export const updateProfileRoute = defineRoute({
  operationId: 'updateProfile',
  method: 'patch',
  path: '/me',
  summary: "Change fields of the caller's profile",
  body: profilePatchSchema,
  response: userSchema,
  async handle({ caller, body }, { db }) {
    if (caller.role === 'pro' && body.displayName !== undefined) {
      throw createHttpError(
        'forbidden',
        "only an operator changes a professional's verified displayName",
      );
    }
    return serializeUser(await updateProfile(db, caller.userId, body));
  },
});

export const changeIdentifierRoute = defineRoute({
  operationId: 'changeIdentifier',
  method: 'put',
  path: '/me/identifier',
  summary: "Replace the caller's phone number or e-mail address, with a code sent to the new one",
  body: identifierChangeSchema,
  response: userSchema,
  handle: async ({ caller, body }, dependencies) =>
    serializeUser(await changeIdentifier(dependencies, caller.userId, body)),
});
