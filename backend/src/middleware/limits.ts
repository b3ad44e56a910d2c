import { MINUTE_MS } from '@corporate-car/domain/dates';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';
import type { Config } from '../config/config';
import { Refusal } from '../errors';
import { run } from './run';

type Limit = (key: string, request: Request, response: Response) => Promise<void>;

function limit(message: string, options: Partial<Options>): Limit {
  const limiter: RequestHandler = rateLimit({
    ...options,
    validate: false,
    legacyHeaders: false,
    keyGenerator: (_request, response) => response.locals.limitKey as string,
    handler: (_request, response, next, { windowMs }) => {
      response.set('Retry-After', String(windowMs / 1000));
      next(new Refusal(429, 'too_many_requests', message));
    },
  });
  return (key, request, response) => {
    response.locals.limitKey = key;
    return run(limiter, request, response);
  };
}

export const addressKey = (request: Request): string => ipKeyGenerator(request.ip ?? '');

export function createLimits(config: Config): Record<'requests' | 'failuresPerAccount' | 'failuresPerAddress', Limit> {
  // Only wrong guesses count: an office shares one address, and an outage is nobody's guess.
  const failures = (most: number): Limit =>
    limit('Too many failed attempts. Wait 15 minutes, then try again.', {
      windowMs: 15 * MINUTE_MS,
      limit: most,
      skipSuccessfulRequests: true,
      requestWasSuccessful: (_request, { statusCode }) => ![400, 401, 403].includes(statusCode),
    });
  return {
    requests: limit('Too many requests. Wait a minute, then try again.', {
      windowMs: MINUTE_MS,
      limit: config.requestsPerMinute,
    }),
    failuresPerAccount: failures(10),
    failuresPerAddress: failures(300),
  };
}
