import { EventEmitter, once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { cannotRun, describeFault } from '../../errors';
import { exitWith } from '../../log';
import { DATABASE_THREAD } from '../../paths';
import type { Order, Report } from './thread';

const CHECK_MS = 5000;
/** Five minutes, far beyond any one statement. Counted in checks, so that a computer's sleep adds nothing. */
const STUCK_AFTER_CHECKS = 60;

/** The database's thread. If it dies or hangs the process ends, and the next start recovers from the log. */
export class DatabaseThread extends EventEmitter<{ answer: [Uint8Array | 'ready'] }> {
  readonly ready: Promise<void>;
  private readonly worker: Worker;
  private state: 'starting' | 'serving' | 'stopping' = 'starting';
  private failure?: string;
  private answersOwed = 1;
  private silentChecks = 0;

  constructor(folder: string) {
    super();
    this.worker = new Worker(DATABASE_THREAD, { workerData: folder });
    this.worker.on('error', (error) => (this.failure ??= describeFault(error)));
    const watchdog = setInterval(() => this.check(), CHECK_MS).unref();
    this.ready = new Promise((resolve, reject) => {
      this.worker.on('message', (report: Report) => {
        if (typeof report === 'object' && 'failure' in report) return void (this.failure ??= report.failure);
        this.answersOwed -= 1;
        this.silentChecks = 0;
        if (this.state !== 'starting') return void this.emit('answer', report);
        this.state = 'serving';
        resolve();
      });
      this.worker.on('exit', () => {
        clearInterval(watchdog);
        const cause = this.failure ?? 'its thread ended';
        if (this.state === 'starting') reject(cannotRun(`The embedded database in ${folder} cannot start: ${cause}`));
        else if (this.state === 'serving' || this.failure) exitWith(`The embedded database has failed: ${cause}`);
      });
    });
  }

  private check(): void {
    if (this.answersOwed > 0 && (this.silentChecks += 1) >= STUCK_AFTER_CHECKS)
      exitWith('The embedded database has not answered for five minutes. Check its disk.', { stuck: true });
  }

  send(order: Order): void {
    this.answersOwed += 1;
    this.worker.postMessage(order);
  }

  async stop(): Promise<void> {
    this.state = 'stopping';
    this.send('stop');
    await once(this.worker, 'exit');
  }
}
