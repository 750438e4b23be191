import { isTimeZone, SECOND_MS } from '@punnet/domain/calendar';
import { type ChainSettings, DEFAULT_CHAIN_SETTINGS } from '@punnet/domain/chain';
import dotenv from 'dotenv';
import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';

import { OperatorError } from './operatorError';
import { resolveProjectPath } from './paths';

export type Environment = Record<string, string | undefined>;

/** What the admin commands need. */
export interface DataSettings {
  databaseUrl: string;
  databasePoolSize: number;
  mediaDirectory: string;
  chain: ChainSettings;
}

export interface Settings extends DataSettings {
  smtpUrl: string;
  mailFrom: string;
  /** Without a trailing slash. */
  publicUrl: string;
  appSecret: string;
  host: string;
  port: number;
  metricsHost: string;
  /** Without it, no metrics are collected. */
  metricsPort?: number;
  statementTimeoutMs: number;
  trustedProxies: string[];
  signInRequestsPerIpPerMinute: number;
  logLevel: string;
}

function createCountSchema(defaultValue: number): z.ZodType<number> {
  const message = 'must be a whole number from 1 to 1000000';
  return z.coerce
    .number(message)
    .int(message)
    .min(1, message)
    .max(1e6, message)
    .default(defaultValue);
}

const dataVariablesSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database'),
  DATABASE_POOL_SIZE: createCountSchema(10),
  MEDIA_DIR: z.string().default('media'),
  CURRENCY: z
    .string()
    .regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code such as EUR')
    .default(DEFAULT_CHAIN_SETTINGS.currency),
  TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be an IANA time zone such as Europe/Paris')
    .default(DEFAULT_CHAIN_SETTINGS.timeZone),
  COMPANY_NAME: z.string().default(DEFAULT_CHAIN_SETTINGS.companyName),
  CONTACT_EMAIL: z.email('must be an e-mail address').default(DEFAULT_CHAIN_SETTINGS.contactEmail),
  CENTS_PER_POINT: createCountSchema(DEFAULT_CHAIN_SETTINGS.centsPerPoint),
  POINTS_PER_VOUCHER: createCountSchema(DEFAULT_CHAIN_SETTINGS.pointsPerVoucher),
  VOUCHER_VALUE_CENTS: createCountSchema(DEFAULT_CHAIN_SETTINGS.voucherValueCents),
  VOUCHER_VALIDITY_DAYS: createCountSchema(DEFAULT_CHAIN_SETTINGS.voucherValidityDays),
});

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'must list proxy addresses or CIDR ranges, or be loopback or uniquelocal',
);

const portSchema = z.coerce.number('must be a port number').int().min(0).max(65535);

const serverVariablesSchema = dataVariablesSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtp://user:password@host:587' }),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must look like https://punnet.example.com' }),
  APP_SECRET: z.string().min(32, 'must have at least 32 characters (openssl rand -hex 32)'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  STATEMENT_TIMEOUT_SECONDS: createCountSchema(60),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .pipe(z.array(proxySchema))
    .default([]),
  SIGN_IN_REQUESTS_PER_IP_PER_MINUTE: createCountSchema(300),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const definedVariables = pickBy(environment, Boolean);
  const result = schema.safeParse(definedVariables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return `  ${name} ${name in definedVariables ? issue.message : 'is missing'}`;
  });
  throw new OperatorError(
    ['Set these in the environment or in .env (see .env.example):', ...problems].join('\n'),
  );
}

/** The process environment, over the project's `.env` file where there is one. */
export function loadEnvironment(): Environment {
  dotenv.config({ path: resolveProjectPath('.env'), quiet: true });
  return pickBy(process.env, Boolean);
}

export function parseDataSettings(environment: Environment): DataSettings {
  const variables = parseVariables(dataVariablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    mediaDirectory: resolveProjectPath(variables.MEDIA_DIR),
    chain: {
      currency: variables.CURRENCY,
      timeZone: variables.TIME_ZONE,
      companyName: variables.COMPANY_NAME,
      contactEmail: variables.CONTACT_EMAIL,
      centsPerPoint: variables.CENTS_PER_POINT,
      pointsPerVoucher: variables.POINTS_PER_VOUCHER,
      voucherValueCents: variables.VOUCHER_VALUE_CENTS,
      voucherValidityDays: variables.VOUCHER_VALIDITY_DAYS,
    },
  };
}

export function parseSettings(environment: Environment): Settings {
  const variables = parseVariables(serverVariablesSchema, environment);
  return {
    ...parseDataSettings(environment),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    appSecret: variables.APP_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    statementTimeoutMs: variables.STATEMENT_TIMEOUT_SECONDS * SECOND_MS,
    trustedProxies: variables.TRUST_PROXY,
    signInRequestsPerIpPerMinute: variables.SIGN_IN_REQUESTS_PER_IP_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
  };
}
