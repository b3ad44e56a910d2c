import type { Request, RequestHandler, Response } from 'express';

/** Runs Express middleware as one step of a longer function. */
export function run(handler: RequestHandler, request: Request, response: Response): Promise<void> {
  return new Promise(
    (resolve, reject) => void handler(request, response, (error?: unknown) => (error ? reject(error) : resolve())),
  );
}
