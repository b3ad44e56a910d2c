import { uniq } from 'es-toolkit';
import type { Context, Scope } from '../../context';
import { conflict, forbidden, found, invalid, notFound } from '../../errors';
import { keepRemains } from '../../repositories/clientWrites';
import { assignableAmong } from '../../repositories/members';
import { holdVehicles, type VehicleBrief } from '../../repositories/vehicles';
import { maySee, type Table } from '../../repositories/visibility';

const denied = (what: string): Error => forbidden(`Access denied: this ${what} is not yours to see.`);

type Reading<T> = (context: Context, which: { id: string }) => Promise<T>;

export interface Access<T> {
  /** Refuses a record that is unknown or another company's (404), or not this member's to see (403). */
  get: Reading<T>;
  /** The same, and holds it against other changes until the commit. */
  lock: Reading<T>;
  /** The same, before deleting it: a repeat of its create will be answered with the record as it is now. */
  lockToDelete: Reading<T>;
  /** Reads it again after a change, with all that follows from the change. */
  reread: Reading<T>;
}

export function accessTo<T>(
  table: Table,
  what: string,
  find: (context: Context, id: string) => Promise<T | undefined>,
): Access<T> {
  const reread: Reading<T> = async (context, { id }) => {
    await context.db.workOutConsequences();
    return found(await find(context, id), what);
  };
  const checked =
    (lock: boolean): Reading<T> =>
    async (context, { id }) => {
      if (!found(await maySee(context, table, id, lock), what)) throw denied(what);
      return found(await find(context, id), what);
    };
  const lock = checked(true);
  const lockToDelete: Reading<T> = async (context, which) => {
    const record = await lock(context, which);
    await keepRemains(context, { ...record, id: which.id });
    return record;
  };
  return { get: checked(false), lock, lockToDelete, reread };
}

/** The vehicles that something is being added to. Only late fines and expenses may name archived ones. */
export async function requireVehicles(
  context: Context,
  ids: string[],
  archived?: 'even archived',
): Promise<[VehicleBrief, ...VehicleBrief[]]> {
  const wanted = uniq(ids);
  const held = await holdVehicles(context, wanted);
  const [first, ...rest] = held;
  if (!first || held.length < wanted.length) throw notFound('vehicle');
  if (held.some((vehicle) => !vehicle.allowed)) throw denied('vehicle');
  const gone = archived ? undefined : held.find((vehicle) => vehicle.archived);
  if (gone) throw conflict('archived', `${gone.plate} is archived. A manager can restore it under Vehicles.`);
  return [first, ...rest];
}

export async function requireAssignable(scope: Scope, field: string, ids: string[]): Promise<void> {
  if (ids.length > 0 && (await assignableAmong(scope, ids)).length < uniq(ids).length) {
    throw invalid({ [field]: 'Choose a current driver or manager of this company.' });
  }
}
