import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Problem } from '@corporate-car/domain/errors';
import { createApp, messageClassesOf } from './app';
import { Certificate } from './certificate';
import { addressOf, isLoopback, type Config } from './config/config';
import { workOf, type Runtime } from './context';
import { startRelay } from './db/relay';
import { cannotRun, codeOf } from './errors';
import { startJobs } from './jobs/scheduler';
import { openOperatorChannel } from './operator/channel';
import { openRuntime } from './runtime';
import { settleLedger } from './services/backups/ledgerFile';
import { catchUp } from './services/catchUp';
import { recallClock } from './services/watch/clock';

const SHUTDOWN_GRACE_MS = 20_000;

export interface Server {
  url: string;
  runtime: Runtime;
  /** Finishes the requests and jobs under way, then closes the database. */
  stop: () => Promise<void>;
  /** Takes up a renewed certificate now. */
  reload: () => void;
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

async function listen(
  { port, host }: Config,
  certificate: Certificate | undefined,
  handler: http.RequestListener,
  options: http.ServerOptions = {},
): Promise<http.Server> {
  const listener = certificate ? certificate.createServer(options, handler) : http.createServer(options, handler);
  // Longer than proxies and phones keep an idle connection, so that it is never closed under a request.
  listener.keepAliveTimeout = 75_000;
  await once(listener.listen({ port, host, backlog: 4096 }), 'listening').catch((error: unknown) => {
    throw codeOf(error) === 'EADDRINUSE'
      ? cannotRun(`Port ${port} is in use. Stop what is using it, or set PORT.`)
      : error;
  });
  return listener;
}

const STARTING: Problem = {
  code: 'starting',
  message: 'The server is starting, and may be upgrading its data. Try again in a moment.',
};

/** Answers 503 on the server's port while `prepare` runs, since a migration or a recovery can take minutes. */
async function whileStarting<T>(
  config: Config,
  certificate: Certificate | undefined,
  prepare: () => Promise<T>,
): Promise<T> {
  const listener = await listen(config, certificate, (_request, response) =>
    response
      .writeHead(503, { 'Content-Type': 'application/json', 'Retry-After': 5, Connection: 'close' })
      .end(JSON.stringify(STARTING)),
  );
  const notice = setTimeout(() => config.log('Still opening or upgrading the database. Requests get 503.'), 30_000);
  return prepare().finally(() => {
    clearTimeout(notice);
    listener.close().closeAllConnections();
  });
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
  const config = { ...settings };
  const closers: (() => Promise<void> | void)[] = [];
  const stop = async (): Promise<void> => {
    for (const close of closers.splice(0).reverse()) await close();
  };
  const certificate = config.tls && new Certificate(config.tls, config);

  async function prepare(): Promise<Runtime> {
    const runtime = await openRuntime(config);
    closers.push(runtime.database.close, () => settleLedger(runtime));
    if (certificate) closers.push(certificate.watch((expiry) => (runtime.certificateExpiresAt = expiry)));
    await catchUp(workOf(runtime));
    if (config.runJobs) await recallClock(workOf(runtime));
    if (config.databaseUrl) closers.push(await startRelay(config.databaseUrl, runtime.bus));
    else closers.push(await openOperatorChannel(runtime));
    return runtime;
  }

  try {
    const runtime = await whileStarting(config, certificate, prepare);
    const app = createApp(runtime);
    const listener = await listen(config, certificate, app, messageClassesOf(app));
    if (config.runJobs) closers.push(startJobs(runtime));
    closers.push(drainer(listener, runtime));
    config.port = (listener.address() as AddressInfo).port;
    return { url: addressOf(config), runtime, stop, reload: () => certificate?.reload() };
  } catch (error) {
    await stop();
    throw error;
  }
}
