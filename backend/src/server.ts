import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApp, messageClassesOf } from './app';
import { addressOf, isLoopback, type Config } from './config/config';
import { workOf, type Runtime } from './context';
import { startRelay } from './db/relay';
import { cannotRun, codeOf } from './errors';
import { startJobs } from './jobs/scheduler';
import { openOperatorChannel } from './operator/channel';
import { openRuntime } from './runtime';
import { catchUp } from './services/catchUp';

const SHUTDOWN_GRACE_MS = 25_000;

export interface Server {
  url: string;
  runtime: Runtime;
  /** Finishes the requests and jobs under way, then closes the database. */
  stop: () => Promise<void>;
}

function requireEncryptedTransport({ host, tls, trustProxy, publicUrl, development }: Config): void {
  if (development) return;
  if (!isLoopback(host) && !tls && !trustProxy) {
    throw cannotRun(
      `HOST=${host} would send passwords and records over the network in clear. Set TLS_CERT and TLS_KEY, or TRUST_PROXY if a proxy in front provides TLS.`,
    );
  }
  if (publicUrl?.startsWith('http:') && !isLoopback(new URL(publicUrl).hostname))
    throw cannotRun('PUBLIC_URL must start with https://, since invite links lead there.');
}

async function listen(runtime: Runtime): Promise<http.Server> {
  const { tls, port, host } = runtime.config;
  const app = createApp(runtime);
  const classes = messageClassesOf(app);
  const listener = tls
    ? https.createServer({ ...classes, cert: readFileSync(tls.certPath), key: readFileSync(tls.keyPath) }, app)
    : http.createServer(classes, app);
  // Longer than proxies and phones keep an idle connection, so that it is never closed under a request.
  listener.keepAliveTimeout = 75_000;
  await once(listener.listen({ port, host, backlog: 4096 }), 'listening').catch((error: unknown) => {
    throw codeOf(error) === 'EADDRINUSE'
      ? cannotRun(`Port ${port} is in use. Stop what is using it, or set PORT.`)
      : error;
  });
  return listener;
}

/** Returns a function that stops listening, ends the streams, and waits for the other requests under way. */
function drainer(listener: http.Server, { bus }: Runtime): () => Promise<void> {
  let underWay = 0;
  const finished = (): void => void (underWay -= 1);
  listener.prependListener('request', (_request, response) => {
    underWay += 1;
    response.on('close', finished);
    if (!listener.listening) response.setHeader('Connection', 'close');
  });
  return async () => {
    const deadline = Date.now() + SHUTDOWN_GRACE_MS;
    listener.close();
    do {
      bus.deliverToAll({ type: 'end' });
      await sleep(20);
    } while (underWay > 0 && Date.now() < deadline);
    listener.closeAllConnections();
  };
}

export async function startServer(settings: Config): Promise<Server> {
  requireEncryptedTransport(settings);
  const runtime = await openRuntime({ ...settings });
  const { config } = runtime;
  const closers = [runtime.database.close];
  const stop = async (): Promise<void> => {
    for (const close of closers.splice(0).reverse()) await close();
  };
  try {
    await catchUp(workOf(runtime));
    if (config.databaseUrl) closers.push(await startRelay(config.databaseUrl, runtime.bus));
    else closers.push(await openOperatorChannel(runtime));
    if (config.runJobs) closers.push(startJobs(runtime));
    const listener = await listen(runtime);
    closers.push(drainer(listener, runtime));
    config.port = (listener.address() as AddressInfo).port;
    return { url: addressOf(config), runtime, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

export function stopOnSignals(server: Server): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit())));
}
