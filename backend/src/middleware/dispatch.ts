import { Router, type Request } from 'express';
import { workOf, type Runtime } from '../context';
import { forbidden, unauthorized } from '../errors';
import { ANYBODY, type Route } from '../routes/route';
import { contextOf, readAccessToken } from '../services/accounts/sessions';
import { inputReader } from './input';
import { addressKey, guessLimit, requestLimit } from './limits';

const bearerToken = (request: Request): string => /^Bearer (.+)/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Every call takes this one way: rate limit, sign-in, role, input, and then its controller. */
export function dispatch(runtime: Runtime, routes: Route[]): Router {
  const router = Router();
  const limitRequests = requestLimit(runtime.config);
  const limitGuesses = guessLimit();

  for (const { endpoint, who, guessable, controller } of routes) {
    const readInput = inputReader(endpoint);
    router[endpoint.method.toLowerCase() as 'get'](endpoint.path, async (request, response) => {
      const origin = runtime.config.publicUrl ?? `${request.protocol}://${request.host}`;
      const claims = who === ANYBODY ? undefined : readAccessToken(workOf(runtime), bearerToken(request));
      await limitRequests(claims?.sub ?? addressKey(request), request, response);
      if (who !== ANYBODY && !claims) throw unauthorized();

      // A body can take long to arrive, so the member is looked up after it. Their refusal comes before the input's.
      const reading = readInput(request, response);
      await Promise.allSettled([reading]);
      const work = workOf(runtime);
      const context = who === ANYBODY ? undefined : await contextOf(work, claims?.sid, origin);
      if (context && !who.includes(context.actor.role))
        throw forbidden('Access denied: your role does not allow this.');

      const input: { email?: string } = await reading;
      const answer = (): Promise<void> =>
        controller(context ?? Object.assign(work, { origin }), input, { request, response });
      await (guessable ? limitGuesses(addressKey(request), input.email ?? context?.actor.email, answer) : answer());
    });
  }
  return router;
}
