import { paramsOf } from '@corporate-car/domain/endpoint';
import * as z from 'zod';
import type { Work } from '../context';
import { Json } from '../db/json';
import { goneSince, Refusal } from '../errors';
import { asAnswered, type Recall } from '../services/shared/attempts';
import type { Route, ServiceRoute } from './route';

const holdsOnlyFigures = (schema: z.ZodType): boolean =>
  schema instanceof z.ZodObject && Object.values(schema.shape).every((field) => field instanceof z.ZodNumber);

interface KeptRecord {
  params: object;
  version?: number;
}

/**
 * Keeps what names the record, and reads it again as the caller may see it now. It keeps the first answer's version,
 * so that an edit which builds on this write still clashes with what others have changed since.
 */
function readAgain(
  { endpoint, service }: ServiceRoute,
  answerSchema: z.ZodType,
): Recall<unknown, KeptRecord, unknown, Work> {
  return {
    keep: (answer) => ({ params: paramsOf(endpoint).parse(answer), version: (answer as KeptRecord).version }),
    answer: async (caller, { params, version }) => {
      const record: unknown = await service(caller, params).catch((error: unknown) => {
        throw error instanceof Refusal && [403, 404].includes(error.status) ? goneSince() : error;
      });
      return answerSchema.parse({ ...(record instanceof Json ? record.parse() : record), version });
    },
  };
}

/** Most writes answer with nothing, with figures, or with the record that `GET /collection/:id` gives. */
export function recallOf({ endpoint, recall }: ServiceRoute, routes: Route[]): NonNullable<ServiceRoute['recall']> {
  if (recall) return recall;
  const { response, path } = endpoint;
  if (!response || holdsOnlyFigures(response)) return asAnswered();

  const collection = `/${path.split('/')[1]}`;
  const reads = routes.filter((each): each is ServiceRoute => 'service' in each && each.endpoint.method === 'GET');
  const read =
    reads.find((each) => each.endpoint.path.replace(/:\w+/, ':') === `${collection}/:`) ??
    reads.find((each) => each.endpoint.path === path && each.endpoint.response === response);
  if (!read) throw new Error(`Say how a repeat of ${endpoint.method} ${path} is answered: give its route a recall`);
  return readAgain(read, response);
}
