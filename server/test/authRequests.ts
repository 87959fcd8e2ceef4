import { findLastCode } from '../dev/fakes/fakeSender.ts';
import type { setUpTestServer } from './testServer.ts';

export const EMAIL = 'afi@example.org';
export const PIN = '2580';
export const OTHER_PIN = '7391';

export function createAuthRequests(server: ReturnType<typeof setUpTestServer>) {
  /** Sends a one-time code, and returns the request fields that prove its receipt. */
  async function requestProof(identifier = EMAIL) {
    await server
      .createClient()
      .post('/auth/request-code')
      .send({ identifier, country: 'TG', language: 'fr' })
      .expect(200);
    return { identifier, country: 'TG', code: findLastCode(server.sentMessages) };
  }

  function postVerification(fields: object) {
    return server
      .createClient()
      .post('/auth/verify')
      .send({ language: 'fr', ageBand: '15-19', consentVersion: 1, ...fields });
  }

  async function createUserWithPin(fields = {}) {
    const user = await server.createUser({ email: EMAIL, ...fields });
    await user.client.put('/me/pin').send({ newPin: PIN }).expect(204);
    return user;
  }

  return {
    requestProof,
    postVerification,
    createUserWithPin,
    signIn: async (fields = {}) => postVerification({ ...(await requestProof()), ...fields }),
  };
}

export function getIncorrectCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}
