import { createHmac } from 'node:crypto';
import type { Endpoint } from '@corporate-car/domain/endpoint';
import type { Told } from '@corporate-car/domain/told';
import type { Request } from 'express';
import type { Actor, Attempt, Work } from '../context';
import { Json } from '../db/json';
import { invalid, keyReused, Refusal } from '../errors';
import { sha256 } from '../services/accounts/secrets';
import { AFRESH, commitWrite, findAttempt, RESUMED, type Recall } from '../services/shared/attempts';
import { Repeat, type Service } from '../services/shared/service';
import { inLane } from '../services/shared/steps';
import { toldOf, withNames, withoutNames } from '../services/shared/told';
import { sendAnswer } from './answers';
import type { Controller } from './controller';

const KEY = /^[\x20-\x7e]{1,255}$/;

export interface Write {
  endpoint: Endpoint;
  service: Service<Endpoint, Work>;
  recall: Recall<unknown, unknown, unknown, Work> | typeof AFRESH | typeof RESUMED;
  ownTransactions?: true;
  long?: true;
}

/** What is stored of an answer. `repeated` is for a create whose clientId was known. */
interface Outcome {
  kept: unknown;
  repeated: boolean;
  told?: Told;
}

function keyOf(request: Request): string | undefined {
  const key = request.get('Idempotency-Key');
  if (key !== undefined && !KEY.test(key))
    throw invalid({ 'Idempotency-Key': 'Use 1 to 255 ASCII characters, such as a UUID.' });
  return key;
}

/** Passwords are left out, since a digest of one could be searched far quicker than its bcrypt hash. */
function digestOf(key: string, { method, path }: Endpoint, input: unknown): string {
  const { password, currentPassword, file, ...rest } = input as Record<string, unknown> & { file?: Uint8Array };
  return createHmac('sha256', key)
    .update(JSON.stringify([method, path, rest]))
    .update(file ?? '')
    .digest('base64url');
}

const recordIn = (answer: unknown): unknown =>
  answer instanceof Repeat ? answer.record : answer instanceof Json ? answer.parse() : answer;

/** A repeat fails on its key, or is refused because of what its first attempt did, such as using up a code. */
const mayBeRepeat = (error: unknown): boolean => error instanceof Refusal && error.status < 500 && error.status !== 401;

/** A write is answered only after its commit. Sent again under its Idempotency-Key, it changes nothing and is answered alike. */
export function writeController({
  endpoint,
  service,
  recall,
  ownTransactions,
  long,
}: Write): Controller<Endpoint, Work & { actor?: Actor }> {
  return async (caller, input, { request, response }) => {
    const addressees = endpoint.tells && new Map();
    const told = (): Told | undefined => addressees && toldOf(addressees.values());
    const carryOut = async (attempt?: Attempt): Promise<void> => {
      const work = { ...caller, addressees, attempt };
      const commit = (): Promise<unknown> => commitWrite(work, (inside) => service(inside, input));
      const answer = await (ownTransactions ? service(work, input) : long ? inLane(work, commit) : commit());
      sendAnswer(response, endpoint, answer, told());
    };

    const key = keyOf(request);
    if (key === undefined || recall === AFRESH) return carryOut();

    const userId = caller.actor?.id ?? null;
    const identity = { userId, keyHash: sha256(`${userId}:${key}`), requestHash: digestOf(key, endpoint, input) };
    if (recall === RESUMED) return carryOut({ ...identity, outcomeOf: () => ({}) });

    const attempt: Attempt = {
      ...identity,
      outcomeOf: (answer): Outcome => ({
        kept: recall.keep(recordIn(answer), input),
        repeated: answer instanceof Repeat,
        told: addressees && withoutNames(toldOf(addressees.values())),
      }),
    };
    await carryOut(attempt).catch(async (error: unknown) => {
      const first = mayBeRepeat(error) && (await findAttempt<Outcome>(caller, attempt.keyHash));
      if (!first) throw error;
      if (first.requestHash !== attempt.requestHash) throw keyReused();
      const { kept, repeated, told: firstTold } = first.outcome;
      const record = await recall.answer(caller, kept, input);
      sendAnswer(
        response,
        endpoint,
        repeated ? new Repeat(record) : record,
        firstTold && (await withNames(caller, firstTold)),
      );
    });
  };
}
