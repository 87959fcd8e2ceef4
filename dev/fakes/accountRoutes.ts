import type { Clock } from '@shared/time';

import type { Schemas } from '@/types/models';

import { FakeHttpError, type FakeRouter } from './fakeRouter';

type User = Schemas['User'];

export interface FakeAccounts {
  /** Adds a session for the user with this e-mail address, creating a member by default. */
  createSession(fields?: Partial<User>): Schemas['SignInResult'];
  getUserByToken(token: string): User;
  revokeSessions(): void;
  /** Each account's PIN, by e-mail address. */
  pins: Map<string | null, string | null>;
}

/** Sign-in accepts any code, and treats every identifier as an e-mail address. */
export function addAccountRoutes(router: FakeRouter, clock: Clock): FakeAccounts {
  const usersByEmail = new Map<string | null, User>();
  const usersByToken = new Map<string, User>();
  const pins: FakeAccounts['pins'] = new Map();

  function createSession({
    email = 'afi@example.org',
    ...fields
  }: Partial<User> = {}): Schemas['SignInResult'] {
    const now = clock.now().toISOString();
    const user: User = usersByEmail.get(email) ?? {
      id: crypto.randomUUID(),
      role: 'member',
      country: 'TG',
      language: 'fr',
      ageBand: '20-24',
      displayName: '',
      phone: null,
      email,
      createdAt: now,
      profileRevision: 0,
      ...fields,
    };
    const token = crypto.randomUUID();
    usersByEmail.set(email, user);
    usersByToken.set(token, user);
    return { token, user: { ...user }, serverTime: now };
  }

  function getUserByToken(token: string): User {
    const user = usersByToken.get(token);
    if (!user) {
      throw new FakeHttpError(401, 'unauthorized');
    }
    return user;
  }

  router.setHandler('post', '/auth/request-code', ({ body }) => ({ identifier: body.identifier }));
  router.setHandler(
    'post',
    '/auth/verify',
    ({ body: { identifier, country, language, ageBand, pin } }) => {
      const expectedPin = pins.get(identifier);
      if (expectedPin && pin !== expectedPin) {
        throw new FakeHttpError(403, pin ? 'pin_incorrect' : 'pin_required');
      }
      return createSession({ email: identifier, country, language, ageBand });
    },
  );
  router.setHandler('post', '/auth/sign-out', ({ token }) => void usersByToken.delete(token));
  router.setHandler('get', '/me', ({ token }) => getUserByToken(token));
  router.setHandler('patch', '/me', ({ token, body }) => {
    const user = getUserByToken(token);
    return Object.assign(user, body, { profileRevision: user.profileRevision + 1 });
  });
  router.setHandler(
    'put',
    '/me/pin',
    ({ token, body }) => void pins.set(getUserByToken(token).email, body.newPin),
  );
  router.setHandler('put', '/me/identifier', ({ token, body }) =>
    Object.assign(getUserByToken(token), { email: body.identifier }),
  );
  router.setHandler(
    'post',
    '/me/deletion',
    ({ token }) => void usersByEmail.delete(getUserByToken(token).email),
  );

  return { pins, createSession, getUserByToken, revokeSessions: () => usersByToken.clear() };
}
