import { parseConfig, type Config } from '../src/config.ts';

/** The SMTP values only satisfy validation: development and tests use the fake sender. */
export function createDevConfig(environment: NodeJS.ProcessEnv): Config {
  return parseConfig({
    AUTH_SECRET: 'development-only-secret-0123456789abcdef',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    EMAIL_FROM: 'karite@example.org',
    ...environment,
  });
}
