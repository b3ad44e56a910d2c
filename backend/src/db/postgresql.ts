import { sumBy } from 'es-toolkit';
import pg from 'pg';
import type { Engine } from './database';
import { GatheringSocket } from './gatheringSocket';

const CHECK_MS = 5000;

/** A refusal is an answer too: the server is there. */
async function answers(connectionString: string): Promise<boolean> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CHECK_MS, query_timeout: CHECK_MS });
  client.on('error', () => {});
  try {
    await client.connect();
    await client.query('SELECT');
    void client.end();
    return true;
  } catch (error) {
    client.connection.stream.destroy();
    return error instanceof pg.DatabaseError;
  }
}

/**
 * A time limit on statements would cut off migrations and restores. So when all work waits in silence, a new
 * connection asks whether the server is still there. If it is not, the waiting statements fail.
 */
export function connectTo(connectionString: string): Engine {
  const sockets = new Set<GatheringSocket>();
  const bytesRead = (): number => sumBy([...sockets], (socket) => socket.bytesRead);
  let timer: NodeJS.Timeout | undefined;

  function openSocket(): GatheringSocket {
    const socket = new GatheringSocket();
    sockets.add(socket);
    return socket.once('close', () => sockets.delete(socket));
  }

  function watch(pool: pg.Pool): void {
    let before = 0;
    async function check(): Promise<void> {
      const silent = (): boolean => pool.totalCount > pool.idleCount && bytesRead() === before;
      if (silent() && !(await answers(connectionString)) && silent())
        for (const socket of sockets) socket.destroy(new Error('Connection terminated: PostgreSQL does not answer'));
      before = bytesRead();
    }
    timer = setInterval(() => void check(), CHECK_MS).unref();
  }

  return {
    poolConfig: {
      connectionString,
      max: 10,
      connectionTimeoutMillis: 10_000,
      idleTimeoutMillis: 300_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
      stream: openSocket,
    },
    watch,
    stop: async () => clearInterval(timer),
  };
}
