import type { Config } from './config/config';
import { describeFault } from './errors';
import { exitWith } from './log';
import { startServer, type Server } from './server';

/** Below the 30 seconds that service managers commonly allow. */
const STOP_LIMIT_MS = 25_000;
/** Windows sends SIGBREAK for Ctrl+Break, and SIGHUP shortly before it ends a process whose console was closed. */
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', ...(process.platform === 'win32' ? ['SIGBREAK', 'SIGHUP'] : [])];

/** Starts the server as this process's one purpose. Signals work from the first moment, and a stop always ends. */
export async function serveUntilStopped(config: Config): Promise<Server> {
  let server: Server | undefined = undefined;
  let stopping: Promise<void> | undefined;

  async function stop(): Promise<void> {
    // A start can be cut off anywhere: the next one takes it up.
    if (!server) exitWith('Stopped while starting.', { stuck: true });
    setTimeout(
      () => exitWith('Stopped without waiting any longer for the database or a job.', { stuck: true }),
      STOP_LIMIT_MS,
    );
    await server.stop();
    process.exit();
  }

  for (const signal of STOP_SIGNALS) process.on(signal, () => (stopping ??= stop()));
  process.on('SIGHUP', () => server?.reload());
  process.on('uncaughtException', (error) => exitWith(`The server ends on a fault: ${describeFault(error)}`));
  for (const output of [process.stdout, process.stderr]) output.on('error', () => {});
  return (server = await startServer(config));
}
