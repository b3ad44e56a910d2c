import type { Endpoint } from '@corporate-car/domain/endpoint';
import type { Told } from '@corporate-car/domain/told';
import type { Response } from 'express';
import { Json } from '../db/json';
import { Repeat } from '../services/shared/service';

export function sendAnswer(response: Response, endpoint: Endpoint, answer: unknown, told?: Told): void {
  if (!endpoint.response) return void response.status(204).end();
  const repeated = answer instanceof Repeat;
  const json = answer instanceof Json ? answer : new Json(JSON.stringify(repeated ? answer.record : answer));
  response
    .status(endpoint.creates && !repeated ? 201 : 200)
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .end((told ? json.with({ told }) : json).text);
}
