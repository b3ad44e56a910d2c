import { MINUTE_MS } from '@corporate-car/domain/dates';
import { Mutex } from 'async-mutex';
import type { Request, Response } from 'express';
import { ipKeyGenerator, MemoryStore, rateLimit, type Options } from 'express-rate-limit';
import type { Config } from '../config/config';
import { workOf, type Runtime } from '../context';
import { Refusal } from '../errors';
import { passwordStamp } from '../services/accounts/credentials';
import { run } from './run';

const FAILURES_PER_ACCOUNT = 10;
const FAILURES_PER_ADDRESS = 100;

const tooMany = (message: string): Refusal => new Refusal(429, 'too_many_requests', message);

export const addressKey = (request: Request): string => ipKeyGenerator(request.ip ?? '');

export function requestLimit(config: Config): (key: string, request: Request, response: Response) => Promise<void> {
  const limiter = rateLimit({
    windowMs: MINUTE_MS,
    limit: config.requestsPerMinute,
    validate: false,
    legacyHeaders: false,
    keyGenerator: (_request, response) => response.locals.limitKey as string,
    handler: (_request, response, next) => {
      response.set('Retry-After', '60');
      next(tooMany('Too many requests. Wait a minute, then try again.'));
    },
  });
  return (key, request, response) => {
    response.locals.limitKey = key;
    return run(limiter, request, response);
  };
}

/** Counts only the attempts that fail, since a whole office signs in from one address. */
export function guessLimit(
  runtime: Runtime,
): (address: string, email: string | undefined, attempt: () => Promise<void>) => Promise<void> {
  const failures = new MemoryStore();
  failures.init({ windowMs: 15 * MINUTE_MS } as Options);
  const count = async (key: string): Promise<number> => {
    const { totalHits = 0, resetTime } = (await failures.get(key)) ?? {};
    return resetTime && resetTime > new Date() ? totalHits : 0;
  };

  async function counted(address: string, email: string | undefined, attempt: () => Promise<void>): Promise<void> {
    if ((await count(address)) >= FAILURES_PER_ADDRESS)
      throw tooMany('Too many failed attempts. Wait 15 minutes, then try again.');
    // Guesses count against the password that they were aimed at, so a new one lifts the lock on every server.
    const account = email && `${email} ${await passwordStamp(workOf(runtime), email)}`;
    if (account && (await count(account)) >= FAILURES_PER_ACCOUNT)
      throw tooMany('Too many failed attempts. Wait 15 minutes, or ask your manager for a reset code.');
    await attempt().catch(async (error: unknown) => {
      if (error instanceof Refusal && (error.status <= 403 || error.code === 'key_reused'))
        for (const key of [address, account]) if (key) await failures.increment(key);
      throw error;
    });
  }

  // One account's attempts take turns, so that a burst of guesses cannot outrun the count.
  const turns = new Map<string, Mutex>();
  return async (address, email, attempt) => {
    if (!email) return counted(address, email, attempt);
    const turn = turns.get(email) ?? new Mutex();
    turns.set(email, turn);
    await turn
      .runExclusive(() => counted(address, email, attempt))
      .finally(() => turn.isLocked() || turns.delete(email));
  };
}
