import { resolve } from 'node:path';
import * as z from 'zod';
import { SetupError } from '../common/errors';

function wholeNumber(most: number) {
  const message = `must be a whole number from 0 to ${most}`;
  return z.coerce.number(message).int(message).min(0, message).max(most, message);
}

const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])
  .refine((range) => !range.endsWith('/0'));

export const POSTGRES_URL = /^postgres(ql)?:\/\//;
const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

const environment = z.object({
  PORT: wholeNumber(65_535).default(8000).describe('the port to listen on'),
  HOST: z.string().default('127.0.0.1').describe('the address to listen on'),
  DATA_DIR: z.string().default('./data').describe('holds the SQLite file, images and signing key'),
  DATABASE_URL: z
    .string()
    .regex(POSTGRES_URL, 'must start with postgres://')
    .optional()
    .describe('a PostgreSQL to use in place of SQLite'),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1e9)
    .default(1200)
    .describe('reads per user, and writes; 0 for no limit'),
  SIGNUP: z
    .enum(['open', 'invite'], 'must be open or invite')
    .default('open')
    .describe('open, or invite to ask for an invite code'),
  STORAGE_PER_USER_MB: wholeNumber(1e9)
    .default(2048)
    .describe("for one user's funds and listings; 0 for no limit"),
  BACKUP_DAYS: wholeNumber(3650).default(7).describe('daily backups of SQLite to keep; 0 for none'),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((part) => proxyAddress.safeParse(part.trim()).success),
      "must list your proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
    )
    .optional()
    .describe('addresses or ranges of proxies, separated by commas'),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z0-9]{10}\.[\w.-]+$/,
      'must be the team id and the bundle id, such as ABCDE12345.org.example.funds',
    )
    .optional()
    .describe('the iOS build that opens invite links'),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a package name, such as org.example.funds')
    .optional()
    .describe('the Android build that opens invite links'),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.split(',').map((part) => part.trim().toUpperCase()))
    .refine((list) => list.every((part) => FINGERPRINT.test(part)), 'must be 32 pairs, such as 14:6D:…:E5')
    .optional()
    .describe("that build's signing fingerprints, separated by commas"),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
});

const wholeEnvironment = environment.refine((env) => !env.ANDROID_PACKAGE === !env.ANDROID_CERT_SHA256, {
  path: ['ANDROID_CERT_SHA256'],
  message: 'goes together with ANDROID_PACKAGE: set both or neither',
});

/** A line for each setting, for the command's help. */
export function describeSettings(): string[] {
  const defaults: Record<string, unknown> = environment.parse({});
  return Object.entries(environment.shape).map(
    ([name, { description }]) =>
      `${name.padEnd(22)} ${description}${defaults[name] === undefined ? '' : ` (${defaults[name]})`}`,
  );
}

export function readSettings(env: NodeJS.ProcessEnv) {
  const parsed = wholeEnvironment.safeParse(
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
    isInviteOnly: parsed.data.SIGNUP === 'invite',
    bytesPerUser: parsed.data.STORAGE_PER_USER_MB * 2 ** 20,
    backupDays: parsed.data.BACKUP_DAYS,
    /** Addresses or ranges, separated by commas, whose X-Forwarded-* headers are believed. */
    trustProxy: parsed.data.TRUST_PROXY,
    iosAppId: parsed.data.IOS_APP_ID,
    androidPackage: parsed.data.ANDROID_PACKAGE,
    androidCertificates: parsed.data.ANDROID_CERT_SHA256,
    logLevel: parsed.data.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
