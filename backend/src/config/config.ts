import { join, resolve } from 'node:path';
import { check, describeFields } from '@corporate-car/domain/errors';
import { queryNumber } from '@corporate-car/domain/fields';
import { config as loadDotEnv } from 'dotenv';
import * as z from 'zod';
import { cannotRun } from '../errors';
import { logToStdout } from '../log';

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  backupDir: string;
  databaseUrl?: string;
  publicUrl?: string;
  tls?: { certPath: string; keyPath: string };
  trustProxy?: number | string;
  requestsPerMinute: number;

  // No setting changes the rest. Tests and `npm run dev` do, in code.
  clock: () => Date;
  log: (line: string) => void;
  passwordCost: number;
  runJobs: boolean;
  /** Serves plain HTTP to the network and to any origin. For demo data only. */
  development: boolean;
}

const settingsSchema = z.object({
  PORT: queryNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  BACKUP_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Write it as postgres://user:password@host/database.')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true, error: 'Write it as https://cars.example.com.' })
    .refine((url) => new URL(url).pathname === '/', 'Give the server a host name of its own, with no path.')
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  RATE_LIMIT: queryNumber(1, 1_000_000_000).default(60_000),
});

export const isLoopback = (host: string): boolean => /^(localhost|::1|(::ffff:)?127(\.\d+){3})$/.test(host);

function proxyTrust(setting: string | undefined): Config['trustProxy'] {
  if (!setting || /^(0|false)$/i.test(setting)) return undefined;
  // To Express, `true` means believing whatever address a client claims. Here it means one proxy.
  if (/^true$/i.test(setting)) return 1;
  return /^\d+$/.test(setting) ? Number(setting) : setting;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const checked = check(settingsSchema, Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!checked.ok) throw cannotRun(describeFields(checked.fields));
  const settings = checked.value;
  const { TLS_CERT: certPath, TLS_KEY: keyPath } = settings;
  if (!certPath !== !keyPath) throw cannotRun('Set both TLS_CERT and TLS_KEY, or neither.');
  return {
    port: settings.PORT,
    host: settings.HOST,
    dataDir: resolve(settings.DATA_DIR),
    backupDir: resolve(settings.BACKUP_DIR ?? join(settings.DATA_DIR, 'backups')),
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL && new URL(settings.PUBLIC_URL).origin,
    tls: certPath && keyPath ? { certPath, keyPath } : undefined,
    trustProxy: proxyTrust(settings.TRUST_PROXY),
    requestsPerMinute: settings.RATE_LIMIT,
    clock: () => new Date(),
    log: logToStdout,
    passwordCost: 11,
    runJobs: true,
    development: false,
  };
}

export function loadConfig(): Config {
  loadDotEnv({ quiet: true });
  return parseConfig(process.env);
}

export const placeOfData = ({ databaseUrl, dataDir }: Config): string =>
  databaseUrl ? 'The database in DATABASE_URL' : dataDir;

export function addressOf({ publicUrl, tls, host, port }: Config): string {
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host.includes(':') ? `[${host}]` : host;
  return publicUrl ?? `${tls ? 'https' : 'http'}://${name}:${port}`;
}
