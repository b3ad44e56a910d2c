import { randomUUID } from 'node:crypto';
import type { Endpoint, InputOf, RecordOf } from '@corporate-car/domain/endpoint';
import type { Context } from '../../context';
import type { Json } from '../../db/json';
import { conflict, found, goneSince } from '../../errors';
import { claimClientId } from '../../repositories/clientWrites';

/** The answer to a create that had already been carried out. */
export class Repeat<T> {
  constructor(readonly record: T) {}
}

/** The use case behind an endpoint. */
export type Service<E extends Endpoint, Caller = Context> = (
  context: Caller,
  input: InputOf<E>,
) => Promise<RecordOf<E> | Json<RecordOf<E>> | Repeat<RecordOf<E>>>;

interface Creation<T> {
  kind: string;
  clientId: string | undefined;
  find: (context: Context, id: string) => Promise<T | undefined>;
}

/** Creates a record under a new id, unless this member has sent the same clientId before. */
export async function once<T>(
  context: Context,
  { kind, clientId, find }: Creation<T>,
  create: (id: string) => Promise<T | void>,
): Promise<T | Repeat<T>> {
  const id = randomUUID();
  const first = clientId ? await claimClientId(context, clientId, kind, id) : undefined;
  if (!first || first.recordId === id) {
    const made = await create(id);
    await context.db.workOutConsequences();
    return made ?? found(await find(context, id), kind);
  }
  if (first.kind !== kind)
    throw conflict('client_id_used', 'This clientId was used for something else. Send a new one.', 'clientId');
  const original = (await find(context, first.recordId)) ?? (first.remains as T | null);
  if (!original) throw goneSince();
  return new Repeat(original);
}
