import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65535);
const httpUrlSchema = z.url({ protocol: /^https?$/ });

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  AUTH_SECRET: z.string().min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM: z.email(),
  KANNEL_URL: httpUrlSchema.optional(),
  KANNEL_USERNAME: z.string().optional(),
  KANNEL_PASSWORD: z.string().optional(),
  KANNEL_SENDER: z.string().default('Karite'),
  TURN_URLS: z
    .string()
    .transform((value) => value.split(',').map((url) => url.trim()))
    .pipe(z.array(z.string().regex(/^(stun|turns?):/, 'expected a stun:, turn: or turns: URL')))
    .optional(),
  TURN_SECRET: z.string().optional(),
  MODEL_URL: httpUrlSchema.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
});

export type Config = z.infer<typeof configSchema>;

/** Each group configures one optional integration and is set completely or not at all. */
const VARIABLE_GROUPS: (keyof Config)[][] = [
  ['KANNEL_URL', 'KANNEL_USERNAME', 'KANNEL_PASSWORD'],
  ['TURN_URLS', 'TURN_SECRET'],
  ['MODEL_URL', 'MODEL_NAME'],
];

/** A start-up failure whose message names variables, never their values, and is safe to print. */
export class ConfigError extends Error {}

function parseEnvironment<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const nonEmptyEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: (issue) => (issue.input === undefined ? 'required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new ConfigError(['Invalid configuration', ...lines].join('\n  '));
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const config = parseEnvironment(configSchema, environment);
  for (const group of VARIABLE_GROUPS) {
    const missingNames = group.filter((name) => config[name] === undefined);
    if (missingNames.length > 0 && missingNames.length < group.length) {
      throw new ConfigError(
        `${missingNames.join(', ')} missing: set all of ${group.join(', ')} or none`,
      );
    }
  }
  return config;
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
