import type { Endpoint } from '@corporate-car/domain/endpoint';
import type { Response } from 'express';
import { Json } from '../db/json';
import { Repeat } from '../services/shared/service';

export function sendAnswer(response: Response, endpoint: Endpoint, answer: unknown): void {
  if (!endpoint.response) return void response.status(204).end();
  const repeated = answer instanceof Repeat;
  const text = answer instanceof Json ? answer.text : JSON.stringify(repeated ? answer.record : answer);
  response
    .status(endpoint.creates && !repeated ? 201 : 200)
    .setHeader('Content-Type', 'application/json; charset=utf-8')
    .end(text);
}
