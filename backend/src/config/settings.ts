import { resolve } from 'node:path';
import * as z from 'zod';
import { SetupError } from '../common/errors';

const wholeNumber = (most: number) => z.coerce.number('must be a whole number').int().min(0).max(most);

const environment = z.object({
  PORT: wholeNumber(65_535).default(8000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1e9).default(1200),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export function readSettings(env: NodeJS.ProcessEnv) {
  const parsed = environment.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim())),
  );
  if (!parsed.success) {
    throw new SetupError(
      parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
    );
  }
  return {
    port: parsed.data.PORT,
    host: parsed.data.HOST,
    dataDir: resolve(parsed.data.DATA_DIR),
    databaseUrl: parsed.data.DATABASE_URL,
    rateLimitPerMinute: parsed.data.RATE_LIMIT_PER_MINUTE,
    /** Addresses or ranges, separated by commas, whose X-Forwarded-* headers are believed. */
    trustProxy: parsed.data.TRUST_PROXY,
    logLevel: parsed.data.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
