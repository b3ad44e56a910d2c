import type { Endpoint, InputOf } from '@corporate-car/domain/endpoint';
import type { Role } from '@corporate-car/domain/members';
import type { Request, Response } from 'express';
import { atomically, type Context, type Work } from '../context';
import { sendAnswer } from '../controllers/answers';
import type { Addressee } from '../repositories/notices';
import type { Service } from '../services/shared/service';
import { toldOf } from '../services/shared/told';

/** Needs no sign-in. */
export const ANYBODY = 'anybody';

type Who = Role[] | typeof ANYBODY;
type Caller<W extends Who> = W extends Role[] ? Context : Work & { origin: string };

export type Controller<E extends Endpoint, C = Context> = (
  caller: C,
  input: InputOf<E>,
  http: { request: Request; response: Response },
) => Promise<void>;

interface Options {
  /** The service opens its own transactions, because part of its work is slow or must be committed by itself. */
  ownTransactions?: true;
  /** It checks a password or a code, so failures are throttled. */
  guessable?: true;
}

export interface Route extends Options {
  endpoint: Endpoint;
  who: Who;
  controller: Controller<Endpoint, Work>;
}

export function rawRoute<E extends Endpoint, W extends Who>(
  endpoint: E,
  who: W,
  controller: Controller<E, Caller<W>>,
  options?: Options,
): Route {
  return { ...options, endpoint, who, controller: controller as Route['controller'] };
}

/** A write is one transaction, and is answered only after its commit. */
export function route<E extends Endpoint, W extends Who>(
  endpoint: E,
  who: W,
  service: NoInfer<Service<E, Caller<W>>>,
  options?: Options,
): Route {
  const direct = endpoint.method === 'GET' || options?.ownTransactions;
  const controller: Controller<E, Caller<W>> = async (caller, input, { response }) => {
    if (direct) return sendAnswer(response, endpoint, await service(caller, input));
    const { answer, addressees } = await atomically<Caller<W>, { answer: unknown; addressees: Map<string, Addressee> }>(
      caller,
      async (work) => {
        const addressees = new Map<string, Addressee>();
        return { answer: await service({ ...work, addressees }, input), addressees };
      },
    );
    sendAnswer(response, endpoint, answer, endpoint.tells && toldOf([...addressees.values()]));
  };
  return rawRoute(endpoint, who, controller, options);
}
