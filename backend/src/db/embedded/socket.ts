import { Duplex } from 'node:stream';
import type { DatabaseThread } from './supervisor';

// The start-up message has no type byte, so it begins with the zero of its length.
const START_UP = 0;
const TERMINATE = 'X'.charCodeAt(0);
/** Sync, Query and Flush: the messages that are answered. */
const AWAITS_ANSWER = new Set([START_UP, ...Buffer.from('SQH')]);

type Done = (error?: Error | null) => void;

/** Stands where pg expects a socket, and hands its messages to the database's thread. */
export class EmbeddedSocket extends Duplex {
  private messages: Buffer[] = [];
  private connected = false;

  constructor(private readonly thread: DatabaseThread) {
    super();
  }

  // The engine has one session. What an earlier connection left in it goes first, and its late answers are dropped.
  connect(): this {
    this.thread.on('answer', this.receive).send('reset');
    return this;
  }

  private readonly receive = (answer: Uint8Array | 'ready'): void => {
    if (this.connected) this.push(answer);
    else if ((this.connected = answer === 'ready')) this.emit('connect');
  };

  setNoDelay(): void {}
  setKeepAlive(): void {}
  ref(): void {}
  unref(): void {}
  override _read(): void {}

  // pg writes one whole message at a time.
  override _write(message: Buffer, _encoding: string, done: Done): void {
    const [type = START_UP] = message;
    if (type === TERMINATE) return void this.destroy();
    this.messages.push(message);
    if (AWAITS_ANSWER.has(type)) this.thread.send(new Uint8Array(Buffer.concat(this.messages.splice(0))));
    done();
  }

  override _destroy(error: Error | null, done: Done): void {
    this.thread.off('answer', this.receive);
    done(error);
  }
}
