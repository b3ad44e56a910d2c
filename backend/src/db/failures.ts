import pg from 'pg';
import { diskFull } from '../disk/space';
import { causedBy, conflict, Refusal, unauthorized } from '../errors';

const TAKEN: Record<string, [field: string, message: string]> = {
  users_email_key: ['email', 'This e-mail address already has an account.'],
  vehicles_active_plate: ['plate', 'Another vehicle already has this plate.'],
  workshops_name: ['name', 'Another workshop already has this name.'],
  fines_external_ref: ['externalRef', 'A fine with this reference is already on file.'],
};

/** Raised by `hold_session`. */
const SIGNED_OUT = 'CC401';
/** Raised by `hold_currency`. */
const OTHER_CURRENCY = 'CC409';
const DISK_FULL = '53100';

export function unreachable(cause: unknown): Refusal {
  return causedBy(
    cause,
    new Refusal(503, 'database_unavailable', 'The database cannot be reached just now. Try again in a moment.'),
  );
}

export const isDeadlock = (error: unknown): boolean => error instanceof pg.DatabaseError && error.code === '40P01';

/** Turns a failed query into what the caller should hear. What is left is a fault of ours. */
export function explainFailure(error: unknown): unknown {
  if (!(error instanceof pg.DatabaseError)) return unreachable(error);
  if (error.code === DISK_FULL) return causedBy(error, diskFull());
  // The connection, the server's resources, a shutdown, its files, or a database that has become read-only.
  if (/^(08|53|57|58|25006)/.test(error.code ?? '')) return unreachable(error);
  if (error.code === SIGNED_OUT) return unauthorized();
  if (error.code === OTHER_CURRENCY)
    return conflict('currency_changed', 'The company’s currency has just changed. Check the amounts, then try again.');
  const taken = TAKEN[error.constraint ?? ''];
  if (taken) return conflict('duplicate', taken[1], taken[0]);
  if (error.code === '23503' || error.code === '23505')
    return conflict('stale', 'Someone changed this at the same moment. Check what it says now, then try again.');
  return error;
}
