import type { Endpoint, InputOf } from '@corporate-car/domain/endpoint';
import type { Request, Response } from 'express';
import type { Context } from '../context';

export type Controller<E extends Endpoint, Caller = Context> = (
  caller: Caller,
  input: InputOf<E>,
  http: { request: Request; response: Response },
) => Promise<void>;
