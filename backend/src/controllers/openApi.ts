import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { paramsOf, type Endpoint } from '@corporate-car/domain/endpoint';
import { problemSchema } from '@corporate-car/domain/errors';
import { toldSchema } from '@corporate-car/domain/told';
import * as z from 'zod';
import { RELEASE } from '../paths';
import { ANYBODY, type Route } from '../routes/route';

type Body = NonNullable<RouteConfig['request']>['body'];

const WRITE_HEADERS = z.object({
  'Idempotency-Key': z
    .string()
    .optional()
    .describe('A repeat under the same key changes nothing, and is answered like the first'),
});

function bodyOf({ body, consumes }: Endpoint): Body {
  if (body) return { content: { 'application/json': { schema: body } } };
  if (consumes === 'text/csv') return { content: { [consumes]: { schema: { type: 'string' } } } };
  return (
    consumes && {
      content: {
        [consumes]: { schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } } },
      },
    }
  );
}

function successOf({ response, produces, creates, tells }: Endpoint): RouteConfig['responses'] {
  if (produces) return { 200: { description: 'Success', content: { [produces]: { schema: { type: 'string' } } } } };
  if (!response) return { 204: { description: 'Done' } };
  const schema = tells ? response.and(z.object({ told: toldSchema })) : response;
  return { [creates ? 201 : 200]: { description: 'Success', content: { 'application/json': { schema } } } };
}

export function describeApi(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const { endpoint, who } of routes) {
    registry.registerPath({
      method: endpoint.method.toLowerCase() as RouteConfig['method'],
      path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
      tags: endpoint.path.split('/').slice(1, 2),
      summary: endpoint.summary,
      description: who === ANYBODY ? 'Needs no sign-in.' : `For: ${who.join(', ')}.`,
      security: who === ANYBODY ? [] : [{ accessToken: [] }],
      request: {
        params: paramsOf(endpoint),
        query: endpoint.query,
        headers: endpoint.method === 'GET' ? undefined : WRITE_HEADERS,
        body: bodyOf(endpoint),
      },
      responses: {
        ...successOf(endpoint),
        default: {
          description: 'Refused, with what to do about it',
          content: { 'application/json': { schema: problemSchema } },
        },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Corporate Car', version: RELEASE },
  });
}
