import * as z from 'zod';
import {
  STORE_FIELDS,
  STORE_SETTINGS,
  storeSettingsFrom,
  type StoreSettings,
} from './billing/settings';
import { keySetting } from './keySetting';

export interface AppleSettings {
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

export interface Config {
  databaseUrl: string;
  poolSize: number;
  smtpUrl: string;
  mailFrom: string;
  contactEmail: string;
  /** Without a slash at the end. */
  publicUrl: string;
  /** With a slash at the end. */
  appLink: string;
  host: string;
  port: number;
  trustedProxies: string[];
  logLevel: string;
  apple: AppleSettings | undefined;
  googleClientIds: string[] | undefined;
  stores: StoreSettings;
  /** The builds of the app that may open our links. */
  iosAppIds: string[];
  androidFingerprints: string[];
}

const APPLE_SETTINGS = [
  'APPLE_CLIENT_ID',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
] as const;

const commaList = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

function listOf(pattern: RegExp, advice: string): z.ZodType<string[]> {
  return commaList
    .refine((list) => list.every((entry) => pattern.test(entry)), advice)
    .default([]);
}

function wholeNumber(
  least: number,
  most: number,
  advice: string
): z.ZodType<number> {
  return z.coerce
    .number(advice)
    .int(advice)
    .min(least, advice)
    .max(most, advice);
}

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must look like postgres://user:password@host/database',
  }),
  DATABASE_POOL_SIZE: wholeNumber(
    1,
    Infinity,
    'must be a whole number above 0'
  ).default(10),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must look like smtps://user:password@host',
  }),
  MAIL_FROM: z
    .string()
    .refine(
      (from) => z.email().safeParse(addressIn(from)).success,
      'must look like Lyrid <hello@example.com>'
    ),
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'must look like https://api.example.com',
  }),
  APP_LINK: z
    .string()
    .regex(/^[a-z][a-z\d+.-]*:\/\/\S*$/i, 'must look like lyrid://')
    .default('lyrid://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535, 'must be a port number').default(3000),
  TRUST_PROXY: commaList
    .transform((list) => list.filter((name) => name !== 'none'))
    .refine(
      (list) => z.array(proxy).safeParse(list).success,
      'must list the addresses of your proxies, such as 127.0.0.1,10.0.0.0/8, or be none'
    )
    .default(['loopback']),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent'
    )
    .default('info'),
  APPLE_CLIENT_ID: z.string().default(''),
  APPLE_TEAM_ID: z.string().default(''),
  APPLE_KEY_ID: z.string().default(''),
  APPLE_PRIVATE_KEY: keySetting('must be the text of the .p8 file'),
  GOOGLE_CLIENT_IDS: commaList.optional(),
  ...STORE_FIELDS,
  IOS_APP_IDS: listOf(
    /^[A-Z\d]{10}\.[\w.-]+$/,
    'must look like A1B2C3D4E5.app.lyrid'
  ),
  ANDROID_FINGERPRINTS: listOf(
    /^([A-F\d]{2}:){31}[A-F\d]{2}$/,
    'must list SHA-256 fingerprints, such as 14:6D:E9:…'
  ),
});

type Environment = Record<string, string | undefined>;

/** Throws one error that names every setting that is missing or wrong. */
export function readConfig(env: Environment): Config {
  const settings = parseSettings(
    settingsSchema.superRefine(requireWholeGroups),
    env
  );
  return {
    databaseUrl: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    contactEmail: settings.CONTACT_EMAIL ?? addressIn(settings.MAIL_FROM),
    publicUrl: settings.PUBLIC_URL.replace(/\/+$/, ''),
    appLink: settings.APP_LINK.replace(/\/?$/, '/'),
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
    apple: settings.APPLE_CLIENT_ID
      ? {
          clientId: settings.APPLE_CLIENT_ID,
          teamId: settings.APPLE_TEAM_ID,
          keyId: settings.APPLE_KEY_ID,
          privateKey: settings.APPLE_PRIVATE_KEY,
        }
      : undefined,
    googleClientIds: settings.GOOGLE_CLIENT_IDS,
    stores: storeSettingsFrom(settings),
    iosAppIds: settings.IOS_APP_IDS,
    androidFingerprints: settings.ANDROID_FINGERPRINTS,
  };
}

/** For the commands that need only the database. */
export function readDatabaseUrl(env: Environment): string {
  const schema = settingsSchema.pick({ DATABASE_URL: true });
  return parseSettings(schema, env).DATABASE_URL;
}

function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  env: Environment
): Settings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ])
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] ? message : 'is not set'}`;
  });
  throw new Error(problems.join('\n'));
}

function requireWholeGroups(
  settings: Record<string, unknown>,
  context: z.RefinementCtx
): void {
  for (const group of [APPLE_SETTINGS, ...STORE_SETTINGS]) {
    const missing = group.filter((name) => !settings[name]);
    if (missing.length === group.length) continue;
    for (const name of missing)
      context.addIssue({ code: 'custom', path: [name] });
  }
}

function addressIn(sender: string): string {
  return /<(.*)>/.exec(sender)?.[1] ?? sender;
}
