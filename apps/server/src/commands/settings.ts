import { email, newPassword } from '@progress/api';
import { LIMITS } from '@progress/domain';
import { InvalidArgumentError, Option } from 'commander';
import { resolve } from 'node:path';
import { z } from 'zod';
import { DEFAULT_REQUESTS_PER_MINUTE } from '../http/rateLimit';
import { OperatorError } from '../operatorError';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

function setting(flags: string, variable: string, help: string, schema: z.ZodType, expected: string): Option {
  // Containers and service files often pass a variable that is set but empty.
  if (process.env[variable] === '') delete process.env[variable];
  return new Option(flags, help).env(variable).argParser((value) => {
    const result = schema.safeParse(value);
    if (!result.success) throw new InvalidArgumentError(`It must be ${expected}.`);
    return result.data;
  });
}

const wholeNumber = (min: number, max: number) =>
  z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(min).max(max));
const anyText = z.string().min(1);
const origin = z
  .url({ protocol: /^https?$/ })
  .transform((address) => new URL(address))
  .refine((url) => url.pathname === '/')
  .transform((url) => url.origin);
const addressList = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])));

/** Each setting is a flag, or else its environment variable. */
export const OPTIONS = {
  port: () =>
    setting(
      '--port <number>',
      'PORT',
      'port to listen on',
      wholeNumber(0, 65_535),
      'a number up to 65535',
    ).default(4000),
  host: () =>
    setting('--host <address>', 'HOST', 'address to listen on', anyText, 'an address').default('127.0.0.1'),
  dataDir: () =>
    setting(
      '--data-dir <folder>',
      'DATA_DIR',
      'folder for photos and the SQLite database',
      anyText.transform((folder) => resolve(folder)),
      'a folder',
    ).default(resolve('data'), './data'),
  // Checked on connecting, because a refusal here would print the password in it.
  databaseUrl: () =>
    setting(
      '--database-url <url>',
      'DATABASE_URL',
      'PostgreSQL address; without it, SQLite',
      anyText,
      'an address',
    ),
  publicUrl: () =>
    setting(
      '--public-url <url>',
      'PUBLIC_URL',
      'address that people open, for links and cookies',
      origin,
      'an address with no path, such as https://progress.example.com',
    ),
  trustProxy: () =>
    setting(
      '--trust-proxy <addresses>',
      'TRUST_PROXY',
      'proxies whose X-Forwarded headers are believed',
      addressList,
      'a list of IP addresses or ranges, or "loopback"',
    ),
  rateLimit: () =>
    setting(
      '--rate-limit <number>',
      'RATE_LIMIT',
      'requests a minute from one address',
      wholeNumber(1, 1e9),
      'a number above 0',
    ).default(DEFAULT_REQUESTS_PER_MINUTE),
  logLevel: (fallback = 'info') =>
    setting(
      '--log-level <level>',
      'LOG_LEVEL',
      LOG_LEVELS.join(', '),
      z.enum(LOG_LEVELS),
      `one of ${LOG_LEVELS.join(', ')}`,
    ).default(fallback),
  adminEmail: () =>
    setting('--admin-email <email>', 'ADMIN_EMAIL', "the first admin's e-mail", email, 'an e-mail'),
  adminPassword: () =>
    setting(
      '--admin-password <password>',
      'ADMIN_PASSWORD',
      "the first admin's password",
      anyText,
      'a password',
    ),
};

export interface AdminSettings {
  adminEmail?: string;
  adminPassword?: string;
}

export function firstAdminFrom({ adminEmail, adminPassword }: AdminSettings) {
  if (!adminEmail && !adminPassword) return undefined;
  if (!adminEmail || !adminPassword)
    throw new OperatorError('Set both ADMIN_EMAIL and ADMIN_PASSWORD, or neither.');
  if (!newPassword.safeParse(adminPassword).success) {
    throw new OperatorError(
      `ADMIN_PASSWORD must have ${LIMITS.passwordMin} to ${LIMITS.passwordMax} characters.`,
    );
  }
  return { email: adminEmail, password: adminPassword };
}
