import { expect, test } from 'vitest';
import { readConfig } from './config';

const GOOD = {
  DATABASE_URL: 'postgres://stockbook@db.example.com/stockbook',
  SESSION_SECRET: 'n3Vq8Zr1xK5tB7mW0cYhL2sD9fGa4JpEuRi6oT+A',
  PUBLIC_URL: 'https://Stock.example.com/',
  TRUSTED_PROXIES: '1',
  MEDIA_DIR: 'media',
  SMTP_HOST: 'mail.example.com',
  MAIL_FROM: 'Stock Book <codes@example.com>',
  BILLING: 'none',
};

test('the defaults are the safe ones', () => {
  expect(readConfig({ ...GOOD, PORT: '' })).toMatchObject({
    listen: { port: 3000 },
    smtp: { port: 587, security: 'starttls' },
    values: { publicUrl: 'https://stock.example.com', appOrigins: [] },
  });
});

test('the quota is in the megabytes that users are shown', () => {
  expect(readConfig({ ...GOOD, MEDIA_QUOTA_MB: '500' }).values.mediaQuotaBytes).toBe(500_000_000);
});

test.each(Object.keys(GOOD))('with no settings, %s is among those named', (name) => {
  expect(() => readConfig({})).toThrow(`${name} is missing. Set it to `);
});

test.each([
  ['SESSION_SECRET', 'n3Vq8Zr1xK5t', 'SESSION_SECRET must be 32 or more random characters'],
  ['SESSION_SECRET', 'ab'.repeat(30), 'SESSION_SECRET must be 32 or more random characters'],
  ['SESSION_SECRET', 'please-change-me-before-going-to-production', 'SESSION_SECRET must be 32'],
  ['PUBLIC_URL', 'http://stock.example.com', 'PUBLIC_URL must be the address'],
  ['DATABASE_URL', 'mysql://db.example.com/stock', 'DATABASE_URL must be an address like'],
  ['APP_ORIGINS', 'https://app.example.com, *', 'APP_ORIGINS must be a list'],
  ['PORT', 'eighty', 'PORT must be a port, from 1 to 65535.'],
  ['BILLING', 'off', 'BILLING must be stripe, or none'],
  ['BILLING', 'stripe', 'STRIPE_WEBHOOK_SECRET is missing.'],
  ['MAPBOX_TOKEN', 'sk.secret', 'MAPBOX_TOKEN must be a public token'],
  ['DD_CLIENT_TOKEN', '0123456789abcdef', 'DD_CLIENT_TOKEN must be a client token'],
  ['DD_CLIENT_TOKEN', 'pub0123456789', 'DD_APPLICATION_ID is missing.'],
  ['SMTP_USER', 'stockbook', 'SMTP_PASSWORD is missing.'],
])('%s=%s is refused', (name, value, message) => {
  expect(() => readConfig({ ...GOOD, [name]: value })).toThrow(message);
});
