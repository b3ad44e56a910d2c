import { fork, type ChildProcess } from 'node:child_process';
import { Mutex } from 'async-mutex';
import { Refusal, tooLarge } from '../errors';
import { CHILD_PROCESS } from '../paths';
import type { Order, Reply, Tasks } from './tasks';

const HEAP_MB = 96;
const WASM_PAGES = 4096;
const TIMEOUT_MS = 30_000;
/** A child is kept for the next file, such as the import after its preview, unless it has grown large. */
const IDLE_MS = 30_000;
const MOST_BYTES_KEPT = 100 * 2 ** 20;

const oneAtATime = new Mutex();
let idle: { child: ChildProcess; timer: NodeJS.Timeout } | undefined;

function start(): ChildProcess {
  const child = fork(CHILD_PROCESS, {
    execArgv: [`--max-old-space-size=${HEAP_MB}`, '--max-semi-space-size=2', `--wasm-max-mem-pages=${WASM_PAGES}`],
    // It gets none of the server's secrets. Node adds the variables that Windows needs.
    // With a fixed threshold, glibc gives large buffers back as soon as they are freed.
    env: { MALLOC_MMAP_THRESHOLD_: '131072' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  // It never keeps the server alive, and ends by itself when the channel closes.
  child.unref();
  child.channel?.unref();
  return child.on('error', () => child.kill('SIGKILL'));
}

function take(): ChildProcess {
  const { child, timer } = idle ?? {};
  idle = undefined;
  clearTimeout(timer);
  return child?.connected && !child.killed ? child : start();
}

/** Resolves to nothing if the child ran out of memory or time. */
function ask(child: ChildProcess, order: Order): Promise<Reply | undefined> {
  const timer = setTimeout(() => child.kill('SIGKILL'), order.timeoutMs);
  let forget = (): void => {};
  return new Promise<Reply | undefined>((resolve, reject) => {
    const ended = (): void => resolve(undefined);
    child.once('message', resolve).once('exit', ended).once('error', reject);
    forget = () => void child.off('message', resolve).off('exit', ended).off('error', reject);
    child.send(order);
  }).finally(() => {
    clearTimeout(timer);
    forget();
  });
}

/** Runs a task on a user's file in a process with bounded memory and time, so that no file can stall or end the server. */
export async function inChild<Name extends keyof Tasks>(
  task: Name,
  input: Parameters<Tasks[Name]>[0],
  timeoutMs = TIMEOUT_MS,
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  const output = await oneAtATime.runExclusive(async () => {
    const child = take();
    const reply = await ask(child, { task, input, timeoutMs });
    if (!reply) throw tooLarge('This file takes too much time or memory to read. Split it, and try each part.');

    if (reply.bytesHeld > MOST_BYTES_KEPT) child.kill();
    else idle = { child, timer: setTimeout(() => child.kill(), IDLE_MS).unref() };
    if ('refusal' in reply) throw new Refusal(...reply.refusal);
    if ('fault' in reply) throw Object.assign(new Error(), { code: `in ${task}: ${reply.fault}` });
    return reply.output;
  });
  return output as Awaited<ReturnType<Tasks[Name]>>;
}
