import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { lockOdometers } from '../../repositories/mileage';
import {
  deleteRecordReading,
  passOnReading,
  putRecordReading,
  readings,
  repeatsReading,
  voidAcceptedReadings,
  type ReadingRow,
} from '../../repositories/odometer';
import { readInstant } from '../shared/input';
import { mileageChanged } from './mileage';

/** A phone whose clock runs fast must not hide the readings that follow. */
export function timeTaken(context: Context, claimed: string | undefined): string {
  const now = context.now.toISOString();
  const instant = claimed ? readInstant(context, 'takenAt', claimed) : now;
  return instant < now ? instant : now;
}

interface RecordReading {
  /** The request or the expense that brings it. */
  recordId: string;
  vehicleId: string;
  km: number | null;
  /** For a request, if not now. */
  takenAt?: string;
  /** For a service, of which only the day is known. */
  takenOn?: string;
  /** For a new request: what the vehicle shows. */
  standsAt?: number;
}

/** Sets or changes the reading that a record brings or, with no figure, drops it. */
export async function setReading(
  context: Context,
  { recordId, vehicleId, km, takenAt, takenOn, standsAt }: RecordReading,
): Promise<void> {
  // A request's form is prefilled with the known figure, so the same one again is not a fresh reading.
  if (km === standsAt) return;
  const editsRequest = !takenOn && standsAt === undefined;
  if (km === null || (editsRequest && (await repeatsReading(context, vehicleId, recordId, km)))) {
    await deleteRecordReading(context, recordId);
  } else {
    await putRecordReading(context, {
      id: randomUUID(),
      recordId,
      vehicleId,
      km,
      takenAt: timeTaken(context, takenAt),
      takenOn,
      userId: context.actor.id,
      source: takenOn ? 'service' : 'request',
    });
  }
  mileageChanged(context, [vehicleId]);
}

/** For a deleted request: its reading goes, unless another request states the same figure. */
export async function releaseReading(context: Context, request: { id: string; vehicleId: string }): Promise<void> {
  // Two deletions at once would choose the same heir, or each other.
  await lockOdometers(context, [request.vehicleId]);
  await passOnReading(context, request.id);
  await setReading(context, { recordId: request.id, vehicleId: request.vehicleId, km: null });
}

/** A manager's word on what the odometer shows now. */
export const vehicleReading = ({ actor, now }: Context, vehicleId: string, km: number): ReadingRow => ({
  id: randomUUID(),
  vehicleId,
  km,
  takenAt: now.toISOString(),
  userId: actor.id,
  source: 'vehicle',
  decision: 'accepted',
  status: 'accepted',
});

/** Any higher reading must have been wrong. A lower one was too, if the manager names it. */
export async function correctOdometer(
  context: Context,
  vehicleId: string,
  km: number,
  mistakenKm?: number,
): Promise<void> {
  if (mistakenKm !== undefined) await voidAcceptedReadings(context, vehicleId, mistakenKm);
  await readings.insert(context, { ...vehicleReading(context, vehicleId, km), overrules: true });
  mileageChanged(context, [vehicleId]);
}
