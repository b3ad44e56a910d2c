import { MINUTE_MS } from '@corporate-car/domain/dates';
import type { Request, Response } from 'express';
import { ipKeyGenerator, MemoryStore, rateLimit, type Options } from 'express-rate-limit';
import type { Config } from '../config/config';
import { Refusal } from '../errors';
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
export function guessLimit(): (
  address: string,
  account: string | undefined,
  attempt: () => Promise<void>,
) => Promise<void> {
  const failures = new MemoryStore();
  failures.init({ windowMs: 15 * MINUTE_MS } as Options);
  const count = async (key: string): Promise<number> => {
    const { totalHits = 0, resetTime } = (await failures.get(key)) ?? {};
    return resetTime && resetTime > new Date() ? totalHits : 0;
  };

  async function counted(address: string, account: string | undefined, attempt: () => Promise<void>): Promise<void> {
    if ((await count(address)) >= FAILURES_PER_ADDRESS || (account && (await count(account)) >= FAILURES_PER_ACCOUNT)) {
      throw tooMany('Too many failed attempts. Wait 15 minutes, then try again.');
    }
    await attempt().catch(async (error: unknown) => {
      if (error instanceof Refusal && error.status <= 403)
        for (const key of [address, account]) if (key) await failures.increment(key);
      throw error;
    });
  }

  // One account's attempts take turns, so that a burst of guesses cannot outrun the count.
  const turns = new Map<string, Promise<unknown>>();
  return (address, account, attempt) => {
    if (!account) return counted(address, account, attempt);
    const outcome = Promise.resolve(turns.get(account)).then(() => counted(address, account, attempt));
    const turn: Promise<unknown> = Promise.allSettled([outcome]).then(
      () => turns.get(account) === turn && turns.delete(account),
    );
    turns.set(account, turn);
    return outcome;
  };
}
