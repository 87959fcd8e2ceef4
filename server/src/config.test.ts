import { expect, it } from 'vitest';

import { parseConfig } from './config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://karite:secret@127.0.0.1/karite',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:25',
  EMAIL_FROM: 'karite@example.org',
};

it.each(Object.keys(REQUIRED_VARIABLES))('has no default for %s', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(
    `${name}: required`,
  );
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, KANNEL_URL: '' }).KANNEL_URL).toBeUndefined();
});

it('names the missing variables of a partly configured gateway', () => {
  const environment = {
    ...REQUIRED_VARIABLES,
    KANNEL_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms',
  };

  expect(() => parseConfig(environment)).toThrow('KANNEL_USERNAME, KANNEL_PASSWORD missing');
});

it('keeps an invalid value out of the error message', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, AUTH_SECRET: 'hunter2' })).toThrow(
    /^(?!.*hunter2).*AUTH_SECRET/s,
  );
});
