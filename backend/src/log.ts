import { write, writeSync } from 'node:fs';
import { LRUCache } from 'lru-cache';
import { codeOf, describeFault } from './errors';

const STDOUT = 1;
const STDERR = 2;
const BATCH_MS = 50;
const MAX_WAITING_LINES = 10_000;
const STALLED_MS = 1000;
/** A cause is logged again once it has stayed away for this long. */
const QUIET_MS = 15 * 60_000;

const lines: string[] = [];
let unsent: Buffer = Buffer.alloc(0);
let dropped = 0;
let busy = false;
let writingSince: number | undefined;

function takeLines(): Buffer {
  if (dropped > 0) lines.push(`${dropped} lines were dropped while nothing read the log.`);
  dropped = 0;
  return Buffer.from(lines.splice(0).reduce((text, line) => `${text}${line}\n`, ''));
}

// Not through process.stdout, which blocks the server on a paused terminal and on any pipe in Windows.
function flush(): void {
  if (unsent.length === 0) unsent = takeLines();
  if (!(busy = unsent.length > 0)) return;
  writingSince = performance.now();
  write(STDOUT, unsent, (error, written) => {
    writingSince = undefined;
    if (codeOf(error) !== 'EAGAIN') unsent = unsent.subarray(error ? unsent.length : written);
    setTimeout(flush, BATCH_MS).unref();
  });
}

/** Lines go out in batches. When nothing reads them, they are dropped rather than waited for. */
export function logToStdout(line: string): void {
  if (lines.length < MAX_WAITING_LINES) lines.push(line);
  else dropped += 1;
  if (!busy) setTimeout(flush, BATCH_MS);
  busy = true;
}

function writeIfPossible(descriptor: number, bytes: Buffer): void {
  try {
    if (bytes.length > 0) writeSync(descriptor, bytes);
  } catch {
    // There is nowhere left to say so.
  }
}

/** An ordinary exit waits for every thread, so one that hangs in a system call would keep the process alive. */
const killSelf = (): void => void process.kill(process.pid, 'SIGKILL');

const outputIsStalled = (): boolean => writingSince !== undefined && performance.now() - writingSince > STALLED_MS;

process.on('exit', () => {
  if (outputIsStalled()) killSelf();
  writeIfPossible(STDOUT, Buffer.concat(writingSince === undefined ? [unsent, takeLines()] : [takeLines()]));
});

/** Ends a process that can no longer serve, so that its service manager starts another. */
export function exitWith(cause: string, { stuck = false } = {}): never {
  if (!outputIsStalled()) writeIfPossible(STDERR, Buffer.from(`${cause}\n`));
  if (stuck) killSelf();
  process.exit(1);
}

type Log = (line: string) => void;
const recentFailures = new WeakMap<Log, LRUCache<string, true>>();

/** Logs a cause once for as long as it lasts, however many requests or runs meet it. */
export function logFailure({ log }: { log: Log }, what: string, error: unknown): void {
  const recent = recentFailures.get(log) ?? new LRUCache({ max: 200, ttl: QUIET_MS, updateAgeOnGet: true });
  recentFailures.set(log, recent);
  const line = `${what}: ${describeFault(error)}`;
  if (recent.get(line)) return;
  recent.set(line, true);
  log(line);
}
