import type { Endpoint } from '@corporate-car/domain/endpoint';
import { Router, type Request } from 'express';
import { workOf, type Runtime, type Work } from '../context';
import { sendAnswer } from '../controllers/answers';
import type { Controller } from '../controllers/controller';
import { writeController } from '../controllers/writes';
import { forbidden, unauthorized } from '../errors';
import { recallOf } from '../routes/recalls';
import { ANYBODY, type Route } from '../routes/route';
import { contextOf, readAccessToken } from '../services/accounts/sessions';
import { inputReader } from './input';
import { addressKey, guessLimit, requestLimit } from './limits';

const bearerToken = (request: Request): string => /^Bearer (.+)/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

function controllerOf(route: Route, routes: Route[]): Controller<Endpoint, Work> {
  if ('controller' in route) return route.controller;
  const { endpoint, service } = route;
  if (endpoint.method !== 'GET') return writeController({ ...route, recall: recallOf(route, routes) });
  return async (caller, input, { response }) => sendAnswer(response, endpoint, await service(caller, input));
}

/** Every call takes this one way: rate limit, sign-in, role, input, and then its controller. */
export function dispatch(runtime: Runtime, routes: Route[]): Router {
  const router = Router();
  const limitRequests = requestLimit(runtime.config);
  const limitGuesses = guessLimit(runtime);

  for (const route of routes) {
    const { endpoint, who } = route;
    const guessable = 'guessable' in route && route.guessable;
    const controller = controllerOf(route, routes);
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
