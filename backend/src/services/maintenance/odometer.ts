import { randomUUID } from 'node:crypto';
import { isPlausible, type OdometerReading, type odometerEndpoints as api } from '@corporate-car/domain/odometer';
import type { Context, Scope } from '../../context';
import { conflict } from '../../errors';
import {
  findReading,
  hasAcceptedReading,
  lockOdometers,
  pageOfReadings,
  readings,
  readingsAround,
  showLatestReading,
  voidReadingsAbove,
} from '../../repositories/odometer';
import { accessTo, requireVehicles } from '../shared/access';
import { readInstant } from '../shared/input';
import { changed } from '../shared/live';
import { once, type Service } from '../shared/service';
import { refreshPlansOfLocked } from './planStates';

export { pageOfHeldReadings as listHeldReadings } from '../../repositories/odometer';

const access = accessTo('odometer_readings', 'reading', findReading);

/** Makes a locked vehicle and its plans follow the readings. */
export async function settleOdometer(scope: Scope, vehicleId: string): Promise<void> {
  await showLatestReading(scope, vehicleId);
  await refreshPlansOfLocked(scope, [vehicleId]);
  changed(scope, 'vehicles', { id: vehicleId, vehicleIds: [vehicleId] });
  changed(scope, 'odometer', { vehicleIds: [vehicleId] });
}

type NewReading = Pick<OdometerReading, 'id' | 'vehicleId' | 'km' | 'source'> & { takenAt?: string };

/** Logs a reading. Returns whether it fits those around it; if not, it is held for a manager. */
export async function fileReading(context: Context, { takenAt: claimed, ...reading }: NewReading): Promise<boolean> {
  const now = context.now.toISOString();
  // A phone whose clock runs fast must not hide the readings that follow.
  const [takenAt = now] = [now, claimed ? readInstant(context, 'takenAt', claimed) : now].sort();
  await lockOdometers(context, [reading.vehicleId]);
  const { before, after } = await readingsAround(context, reading.vehicleId, takenAt);
  const fits = isPlausible({ km: reading.km, takenAt }, before, after);
  await readings.insert(context, { ...reading, takenAt, userId: context.actor.id, status: fits ? 'accepted' : 'held' });
  return fits;
}

export async function recordReading(context: Context, reading: NewReading): Promise<void> {
  if (await fileReading(context, reading)) await settleOdometer(context, reading.vehicleId);
  else changed(context, 'odometer', { vehicleIds: [reading.vehicleId] });
}

/** A manager's word on what the odometer shows now. Any higher reading must have been wrong. */
export async function correctOdometer(context: Context, vehicleId: string, km: number): Promise<void> {
  await voidReadingsAbove(context, vehicleId, km);
  await readings.insert(context, {
    id: randomUUID(),
    vehicleId,
    km,
    takenAt: context.now.toISOString(),
    userId: context.actor.id,
    source: 'vehicle',
    status: 'accepted',
  });
  await settleOdometer(context, vehicleId);
}

export const listReadings: Service<typeof api.list> = async (context, query) => {
  await requireVehicles(context, [query.id], 'even archived');
  return pageOfReadings(context, query);
};

export const logReading: Service<typeof api.log> = (context, { id: vehicleId, km, takenAt, clientId }) =>
  once(context, { kind: 'reading', clientId, find: findReading }, async (id) => {
    await requireVehicles(context, [vehicleId]);
    await recordReading(context, { id, vehicleId, km, takenAt, source: 'manual' });
  });

const decide =
  (status: 'accepted' | 'void') =>
  async (context: Context, { id }: { id: string }): Promise<OdometerReading> => {
    const { vehicleId } = await access.get(context, { id });
    await lockOdometers(context, [vehicleId]);
    await readings.update(context, id, { status });
    if (!(await hasAcceptedReading(context, vehicleId))) {
      throw conflict(
        'last_reading',
        'This is the vehicle’s only reading. Correct the figure on the vehicle’s form instead.',
      );
    }
    await settleOdometer(context, vehicleId);
    return access.reread(context, { id });
  };

export const acceptReading = decide('accepted');
export const voidReading = decide('void');
