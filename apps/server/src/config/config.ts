import { MEGABYTE } from '@stockbook/domain/model/media';
import { type Site, SITES } from '@stockbook/monitoring/monitor';
import type { WebsiteSettings } from '@stockbook/protocol/website';
import { type } from 'arktype';
import type { StripeSettings } from '../billing/stripe-provider';
import type { LogSettings } from '../log/logger';
import type { SmtpSettings } from '../mail/smtp-mailer';
import type { ServerParts } from '../parts';
import type { XeroApp } from '../services/xero';
import { XERO_ADDRESSES } from '../xero/api/identity';
import { Environment, type Rule } from './environment';

export interface Config {
  listen: { host: string; port: number };
  databaseUrl: string;
  databaseConnections: number | undefined;
  mediaFolder: string;
  deletionLog: string;
  smtp: SmtpSettings;
  billing: StripeSettings | 'none';
  xero: XeroApp | undefined;
  website: WebsiteSettings;
  log: LogSettings;
  /** The parts that are plain values. */
  values: Pick<
    ServerParts,
    'secret' | 'publicUrl' | 'appOrigins' | 'trustedProxies' | 'mediaQuotaBytes'
  >;
}

export class ConfigError extends Error {}

const text = (what: string, pattern = /\S/): Rule<string> => type(pattern).message(what);

const count = (what: string, least: number, most: number): Rule<number> =>
  type('string.integer.parse')
    .to(type.number.atLeast(least).atMost(most))
    .message(`${what}, from ${least} to ${most}`);

const port = count('a port', 1, 65_535);

// Tokens and cookies cross this connection, so plain HTTP is only for the machine itself.
const ORIGIN = /^(https:\/\/[a-z\d.-]+|http:\/\/(localhost|127\.0\.0\.1))(:\d{1,5})?\/?$/i;
const originOf = (address: string): string => new URL(address).origin;

const publicUrl = type(ORIGIN)
  .pipe.try(originOf)
  .message('the address that users reach, like https://stock.example.com');

const origins = type('string')
  .pipe((list) => list.split(/[\s,]+/))
  .narrow((list) => list.every((address) => ORIGIN.test(address)))
  .pipe.try((list) => list.map(originOf))
  .message('a list like https://app.example.com, with commas between');

const secret = type('string >= 32')
  .narrow((value) => new Set(value).size >= 10 && !/secret|change|password|example/i.test(value))
  .message('32 or more random characters, as `openssl rand -base64 32` gives');

function readSmtp(env: Environment): SmtpSettings {
  const smtpPort = env.optional('SMTP_PORT', port) ?? 587;
  const security = type("'tls' | 'starttls' | 'none'").message('tls, starttls or none');
  return {
    host: env.required('SMTP_HOST', text("the mail server's host name", /^[\w.:-]+$/)),
    port: smtpPort,
    security: env.optional('SMTP_SECURITY', security) ?? (smtpPort === 465 ? 'tls' : 'starttls'),
    from: env.required('MAIL_FROM', text('the address that codes are sent from', /^.+@.+$/)),
    ...((env.has('SMTP_USER') || env.has('SMTP_PASSWORD')) && {
      login: {
        user: env.required('SMTP_USER', text("the mail server's user name")),
        pass: env.required('SMTP_PASSWORD', text("the mail server's password")),
      },
    }),
  };
}

function readBilling(env: Environment): Config['billing'] {
  const mode = type("'stripe' | 'none'").message('stripe, or none to leave every feature open');
  if (env.required('BILLING', mode) !== 'stripe') return 'none';
  return {
    secretKey: env.required('STRIPE_SECRET_KEY', text('a key that starts sk_ or rk_', /^[sr]k_./)),
    webhookSecret: env.required(
      'STRIPE_WEBHOOK_SECRET',
      text('a secret that starts whsec_', /^whsec_./),
    ),
    priceId: env.required('STRIPE_PRICE_ID', text('an id that starts price_', /^price_./)),
  };
}

function readXero(env: Environment): Config['xero'] {
  if (!env.has('XERO_CLIENT_ID') && !env.has('XERO_CLIENT_SECRET')) return undefined;
  return {
    clientId: env.required('XERO_CLIENT_ID', text("the Xero app's client id", /^[\w-]+$/)),
    clientSecret: env.required('XERO_CLIENT_SECRET', text("the Xero app's secret", /^[!-~]+$/)),
    addresses: XERO_ADDRESSES,
  };
}

/** Every visitor is given these, so a secret key that was set by mistake is refused. */
function readWebsite(env: Environment): WebsiteSettings {
  const token = env.optional('MAPBOX_TOKEN', text('a public token, which starts pk', /^pk\.\S+$/));
  const tiles = token ? { token } : undefined;
  if (!env.has('DD_CLIENT_TOKEN') && !env.has('DD_APPLICATION_ID')) return { tiles };
  const sites = Object.keys(SITES) as Site[];
  const monitoring = {
    clientToken: env.required(
      'DD_CLIENT_TOKEN',
      text('a client token, which starts pub', /^pub\w+$/),
    ),
    applicationId: env.required('DD_APPLICATION_ID', text("the RUM application's id", /^[\w-]+$/)),
    site: env.optional('DD_SITE', type.enumerated(...sites).message(`one of ${sites.join(', ')}`)),
    env: env.optional('DD_ENV', type.string),
    version: env.optional('DD_VERSION', type.string),
  };
  return { tiles, monitoring };
}

function readValues(env: Environment): Config['values'] {
  const quotaMb = env.optional('MEDIA_QUOTA_MB', count('megabytes', 1, 10_000_000));
  const proxies = count('the number of proxies in front of the server', 0, 10);
  return {
    secret: env.required('SESSION_SECRET', secret),
    publicUrl: env.required('PUBLIC_URL', publicUrl),
    appOrigins: env.optional('APP_ORIGINS', origins) ?? [],
    // No default is safe: too few, and all users share one rate limit; too many, and none has one.
    trustedProxies: env.required('TRUSTED_PROXIES', proxies),
    mediaQuotaBytes: quotaMb && quotaMb * MEGABYTE,
  };
}

function readPaths(env: Environment): Pick<Config, 'mediaFolder' | 'deletionLog'> {
  const mediaFolder = env.required('MEDIA_DIR', text('the folder that keeps photos and files'));
  const named = env.optional('DELETION_LOG', text('a file'));
  return { mediaFolder, deletionLog: named ?? `${mediaFolder}/deletions.log` };
}

export function readConfig(variables: Record<string, string | undefined>): Config {
  const env = new Environment(variables);
  const level = type("'debug' | 'info' | 'warn' | 'error'").message('debug, info, warn or error');
  const database = type('string.url')
    .matching(/^postgres(ql)?:\/\//)
    .message('an address like postgres://user:password@host/name');
  const xero = readXero(env);
  // Sending to Xero can hold three connections, and requests need some too.
  const connections = count('a number', xero ? 5 : 2, 500);
  const config: Config = {
    listen: {
      host: env.optional('HOST', text('an address to listen on')) ?? '0.0.0.0',
      port: env.optional('PORT', port) ?? 3000,
    },
    databaseUrl: env.required('DATABASE_URL', database),
    databaseConnections: env.optional('DATABASE_CONNECTIONS', connections),
    values: readValues(env),
    ...readPaths(env),
    smtp: readSmtp(env),
    billing: readBilling(env),
    xero,
    website: readWebsite(env),
    log: {
      level: env.optional('LOG_LEVEL', level) ?? 'info',
      env: variables.DD_ENV,
      version: variables.DD_VERSION,
    },
  };
  if (env.faults.length > 0) throw new ConfigError(env.faults.join('\n'));
  return config;
}
