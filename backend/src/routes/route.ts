import type { Endpoint, InputOf, RecordOf } from '@corporate-car/domain/endpoint';
import type { Role } from '@corporate-car/domain/members';
import type { Context, Work } from '../context';
import type { Controller } from '../controllers/controller';
import type { AFRESH, Recall, RESUMED } from '../services/shared/attempts';
import type { Service } from '../services/shared/service';

/** Needs no sign-in. */
export const ANYBODY = 'anybody';

type Who = Role[] | typeof ANYBODY;
type Caller<W extends Who> = W extends Role[] ? Context : Work & { origin: string };

interface Options<Answer, Input, C> {
  /** Part of its work is slow or must be committed by itself, so the service calls `commitWrite` when it is ready. */
  ownTransactions?: true;
  /** Its one transaction goes through the whole company, so it takes its turn among the long work. */
  long?: true;
  /** It checks a password or a code, so failures are throttled. */
  guessable?: true;
  /** How a repeat is answered, unless `recallOf` can tell from the endpoint. */
  recall?: Recall<Answer, unknown, Input, C> | typeof AFRESH | typeof RESUMED;
}

export type ServiceRoute = Options<unknown, unknown, Work> & {
  endpoint: Endpoint;
  who: Who;
  service: Service<Endpoint, Work>;
};
export type Route = ServiceRoute | { endpoint: Endpoint; who: Who; controller: Controller<Endpoint, Work> };

/** For an answer that is not JSON. */
export const rawRoute = <E extends Endpoint, W extends Who>(
  endpoint: E,
  who: W,
  controller: Controller<E, Caller<W>>,
): Route => ({ endpoint, who, controller: controller as Controller<Endpoint, Work> });

export const route = <E extends Endpoint, W extends Who>(
  endpoint: E,
  who: W,
  service: NoInfer<Service<E, Caller<W>>>,
  options?: NoInfer<Options<RecordOf<E>, InputOf<E>, Caller<W>>>,
): Route => ({ ...options, endpoint, who, service }) as unknown as ServiceRoute;
