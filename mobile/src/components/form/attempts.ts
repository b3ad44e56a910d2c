import type { ArgsOf, Endpoint, ResultOf } from '@corporate-car/domain/endpoint';
import { check, describeFields } from '@corporate-car/domain/errors';
import { isEqual, pickBy } from 'es-toolkit';
import { asFailure, isFinal, isUnanswered, refusal, type Failure } from '../../api/failure';
import { toldIn } from '../../api/told';

/** An endpoint's arguments as a form holds them, where anything may still be blank. */
export type Unchecked<E extends Endpoint> = { [Name in keyof ArgsOf<E>]: ArgsOf<E>[Name] | null };

/** Applies the endpoint's own rules, so that a form says what the server would, with or without a connection. */
export function checked<E extends Endpoint>(endpoint: E, args: Unchecked<E>): ArgsOf<E> {
  const outcome = endpoint.body && check(endpoint.body, args);
  if (outcome?.ok === false) throw refusal(describeFields(outcome.fields), outcome.fields);
  return args as ArgsOf<E>;
}

export const differences = <Values extends object>(before: Values, now: Values): Partial<Values> =>
  pickBy(now, (value, name) => !isEqual(value, before[name as keyof Values]));

/** Checks and sends, with the version of the record that the user saw. With `server`, it needs no sign-in. */
export type Send = <E extends Endpoint>(
  endpoint: E,
  args: Unchecked<E>,
  options?: { server?: string },
) => Promise<ResultOf<E>>;

export interface Saving<Values> {
  /** Only what the user changed, so that an edit leaves other people's changes alone. */
  changes: Partial<Values>;
  send: Send;
}

export interface Amending<Values> extends Saving<Values> {
  /** Of the record that the first attempt answered with. */
  id: string;
  /** The first attempt's answer, if it went to this endpoint. */
  answerTo: <E extends Endpoint>(endpoint: E) => ResultOf<E> | undefined;
}

export interface Handlers<Values> {
  /** Sends once. It is run again, with a `send` that only gives the answer, when that answer comes late. */
  save: (values: Values, saving: Saving<Values>) => Promise<unknown>;
  /**
   * Corrects an attempt that was stored without an answer, with what was typed since. `again` runs `save` once more,
   * for a step that can be taken twice. A PATCH needs neither.
   */
  amend?: 'again' | ((values: Values, amending: Amending<Values>) => Promise<unknown>);
  /** The fields that `amend` cannot correct. */
  fixed?: (keyof Values)[];
}

interface Draft<Values> {
  values: Values;
  changes: Partial<Values>;
  version: number | undefined;
}

interface Attempt<Values> {
  values: Values;
  endpoint: Endpoint;
  args: unknown;
  server: string | undefined;
  /** Does what the form does after this attempt's answer. */
  resume: (answer: unknown) => Promise<unknown>;
}

/** An attempt that turned out to be stored, after the user had typed on. */
interface Landed<Values> extends Attempt<Values> {
  answer: unknown;
  version: number | undefined;
  /** The one that made the record, where this one corrected it. */
  first: { endpoint: Endpoint; answer: unknown };
}

interface Ports {
  write: (endpoint: Endpoint, args: never, options: { key: string; server?: string }) => Promise<unknown>;
  newKey: () => string;
}

export const ALREADY_SAVED: Failure = {
  status: 409,
  code: 'already_saved',
  message: 'Your first try was saved after all',
};

const recordIn = (answer: unknown): { id?: string; version?: number } => Object(answer) as object;
const isKeyReused = (error: unknown): boolean => asFailure(error).code === 'key_reused';

/**
 * One form's attempts to save. They share a key until one is answered, so the server stores at most one of them.
 * If that is not the latest, the server refuses the key, and the one that it stored is found and corrected.
 */
export class Attempts<Values extends object> {
  private key: string | undefined;
  private unanswered: Attempt<Values>[] = [];
  private landed: Landed<Values> | undefined;

  constructor(private readonly ports: Ports) {}

  /** The values that the server is known to hold in place of the form's. */
  get stored(): Values | undefined {
    return this.landed?.values;
  }

  get mayBeStored(): boolean {
    return this.unanswered.length > 0 || this.landed !== undefined;
  }

  async save(draft: Draft<Values>, handlers: Handlers<Values>): Promise<void> {
    await this.attempt(draft, handlers).catch(async (error: unknown) => {
      if (!isKeyReused(error)) throw error;
      await this.settle();
      await this.attempt(draft, handlers);
    });
    this.landed = undefined;
  }

  private async attempt(draft: Draft<Values>, handlers: Handlers<Values>): Promise<unknown> {
    const [{ values }, { landed }] = [draft, this];
    const same = this.unanswered.find((each) => isEqual(each.values, values));
    if (same) return same.resume(await this.post(same));
    if (!landed) return this.begin(draft, (send) => handlers.save(values, { send, changes: draft.changes }));

    const correct = correction(landed, draft, handlers);
    if (correct) return this.begin({ values, version: landed.version ?? draft.version }, correct);
    if (this.unanswered.length > 0) return this.settle().then(() => this.attempt(draft, handlers));
    if (isEqual(landed.values, values)) return landed.resume(landed.answer);
    throw ALREADY_SAVED;
  }

  private begin(
    { values, version }: Omit<Draft<Values>, 'changes'>,
    run: (send: Send) => Promise<unknown>,
  ): Promise<unknown> {
    const resume = (answer: unknown): Promise<unknown> => run(async () => answer as never);
    return run(async (endpoint, given, { server } = {}) => {
      const args = checked(endpoint, { version, ...given });
      return (await this.post({ values, endpoint, args, server, resume })) as never;
    });
  }

  private async post(attempt: Attempt<Values>): Promise<unknown> {
    const { endpoint, args, server } = attempt;
    const others = this.unanswered.filter((each) => each !== attempt);
    try {
      const answer = await this.ports.write(endpoint, args as never, {
        key: (this.key ??= this.ports.newKey()),
        server,
      });
      [this.key, this.unanswered] = [undefined, []];
      return withEarlierTold(answer, this.landed?.answer);
    } catch (error) {
      const failure = asFailure(error);
      if (isUnanswered(failure)) this.unanswered = [attempt, ...others];
      else if (isFinal(failure)) this.unanswered = others;
      if (failure.code === 'stale' && this.landed) this.landed.version = undefined;
      throw error;
    }
  }

  /** Repeats the unanswered attempts exactly, until the server owns to one. */
  private async settle(): Promise<void> {
    for (const attempt of this.unanswered) {
      try {
        const answer = await this.post(attempt);
        const first = this.landed?.first ?? { endpoint: attempt.endpoint, answer };
        this.landed = { ...attempt, answer, first, version: recordIn(answer).version };
        return;
      } catch (error) {
        if (!isKeyReused(error)) throw error;
      }
    }
    this.key = undefined;
  }
}

/** How to get from what is stored to what the form holds, if they differ and there is a way. */
function correction<Values extends object>(
  { first, values: stored }: Landed<Values>,
  { values, changes: touched }: Draft<Values>,
  { save, amend, fixed = [] }: Handlers<Values>,
): ((send: Send) => Promise<unknown>) | undefined {
  const changes = differences(stored, values);
  if (isEqual(changes, {})) return undefined;
  if (first.endpoint.method === 'PATCH') return (send) => save(values, { send, changes });
  if (!amend || fixed.some((name) => name in changes)) return undefined;
  if (amend === 'again') return (send) => save(values, { send, changes: { ...touched, ...changes } });
  return (send) =>
    amend(values, {
      send,
      changes,
      id: recordIn(first.answer).id ?? '',
      answerTo: (endpoint) => (endpoint === first.endpoint ? (first.answer as never) : undefined),
    });
}

/** A correction that is news to nobody must not hide whom the attempt before it told. */
function withEarlierTold(answer: unknown, earlier: unknown): unknown {
  const [now, told] = [toldIn(answer), toldIn(earlier)];
  return told && !now?.reachedCount && !now?.unreached.length ? { ...recordIn(answer), told } : answer;
}
