import {existsSync} from 'node:fs';
import {z} from 'zod';
import {OperatorError} from './errors.js';
import {resolvePackagePath} from './paths.js';

const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'] as const;

export type Environment = Record<string, string | undefined>;

export interface Config {
  databaseUrl: string;
  /** Undefined listens on all interfaces. */
  host: string | undefined;
  port: number;
  logLevel: (typeof LOG_LEVELS)[number];
  trustedProxyCount: number;
  feedbackRequestsPerMinute: number;
}

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number> {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce.number({error}).int({error}).min(minimum, {error}).max(maximum, {error});
}

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to a URL of the form postgres://USER:PASSWORD@HOST:PORT/DATABASE',
  }),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  TRUST_PROXY: createIntegerSchema(0, 10).default(0),
  FEEDBACK_RATE_LIMIT: createIntegerSchema(1, 1_000_000).default(60),
});

/** The non-empty variables of the process, then those of server/.env. */
export function loadEnvironment(): Environment {
  const envFile = resolvePackagePath('.env');
  if (existsSync(envFile)) {
    process.loadEnvFile(envFile);
  }
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function parseConfig(environment: Environment): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(({path, message}) => {
      const name = String(path[0]);
      // DATABASE_URL contains a password.
      const suffix = name === 'DATABASE_URL' ? '' : `, received "${environment[name]}"`;
      return `${name} ${message}${suffix}`;
    });
    throw new OperatorError(problems.join('\n'));
  }
  return {
    databaseUrl: result.data.DATABASE_URL,
    host: result.data.HOST,
    port: result.data.PORT,
    logLevel: result.data.LOG_LEVEL,
    trustedProxyCount: result.data.TRUST_PROXY,
    feedbackRequestsPerMinute: result.data.FEEDBACK_RATE_LIMIT,
  };
}
