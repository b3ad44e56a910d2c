import { runInNewContext } from 'node:vm';
import { codeOf, describeFault, Refusal } from '../errors';
import { TASKS, type Order, type Reply } from './tasks';

async function carryOut({ task, input, timeoutMs }: Order): Promise<Reply> {
  try {
    const run = await TASKS[task]();
    // The server kills a child that takes too long. This limit ends one that is busy when its server is killed.
    const output: unknown = await runInNewContext('run(input)', { run, input }, { timeout: timeoutMs });
    return { output, bytesHeld: process.memoryUsage.rss() };
  } catch (error) {
    if (codeOf(error) === 'ERR_SCRIPT_EXECUTION_TIMEOUT') process.exit(1);
    const bytesHeld = process.memoryUsage.rss();
    return error instanceof Refusal
      ? { refusal: [error.status, error.code, error.message, error.fields], bytesHeld }
      : { fault: describeFault(error), bytesHeld };
  }
}

process.on('message', async (order: Order) => process.send?.(await carryOut(order)));
process.on('disconnect', () => process.exit());
