import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import pg from 'pg';
import type { Bus, Signal } from './bus';

export const RELAY_NAME = 'corporate_car_events';
/** Keeps a payload under NOTIFY's 8,000 bytes. */
const CHANNELS_PER_NOTIFY = 100;
const BATCH_MS = 20;
const RETRY_MS = 500;
const HEARTBEAT_MS = 15_000;

/** Without a signal it says: this server was cut off, and what it wrote meanwhile was not announced. */
type Payload = [origin: string, channels?: string[], signal?: Signal];

/** Joins this server's bus to the others on the same PostgreSQL. Resolves to a function that leaves again. */
export async function startRelay(connectionString: string, bus: Bus): Promise<() => Promise<void>> {
  const origin = randomUUID();
  const outbox: string[] = [];
  let client: pg.Client | undefined;
  let stopped = false;
  let sending: Promise<unknown> = Promise.resolve();

  function flush(): Promise<unknown> {
    sending = sending.then(() => {
      const sender = client;
      return sender
        ?.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload', [RELAY_NAME, outbox.splice(0)])
        .catch(() => sender.connection.stream.destroy());
    });
    return sending;
  }

  function post(payload: Payload): void {
    if (client && outbox.push(JSON.stringify(payload)) === 1) setTimeout(flush, BATCH_MS);
  }

  function receive({ payload }: pg.Notification): void {
    const [sender, channels, signal] = JSON.parse(payload ?? '[]') as Payload;
    if (sender === origin) return;
    if (channels && signal) bus.deliver(channels, signal);
    else bus.deliverToAll({ type: 'recheck' });
  }

  async function connect(): Promise<void> {
    const next = new pg.Client({ connectionString, connectionTimeoutMillis: 5000, query_timeout: 10_000 });
    next.on('error', () => void next.end()).on('notification', receive);
    await next.connect();
    await next.query(`SET application_name = ${RELAY_NAME}; LISTEN ${RELAY_NAME}`);
    if (stopped) return next.end();
    client = next.once('end', reconnect);
  }

  async function reconnect(): Promise<void> {
    client = undefined;
    outbox.length = 0;
    while (!stopped && !client) await connect().catch(() => sleep(RETRY_MS));
    if (stopped) return;
    bus.deliverToAll({ type: 'recheck' });
    post([origin]);
  }

  await connect();
  bus.forward = (channels, signal) =>
    chunk(channels, CHANNELS_PER_NOTIFY).forEach((some) => post([origin, some, signal]));
  const heartbeat = setInterval(flush, HEARTBEAT_MS);
  return async () => {
    stopped = true;
    clearInterval(heartbeat);
    await flush();
    await client?.end();
  };
}
