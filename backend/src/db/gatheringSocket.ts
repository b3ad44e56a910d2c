import { Socket } from 'node:net';

/** Sends what is written in one tick as one packet, so that pipelined statements cost one system call. */
export class GatheringSocket extends Socket {
  override write(...args: unknown[]): boolean {
    if (!this.writableCorked) {
      this.cork();
      this.uncork();
    }
    return super.write(...(args as Parameters<Socket['write']>));
  }

  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
