import { isManager } from '@corporate-car/domain/members';
import type { OdometerReading, odometerEndpoints as api } from '@corporate-car/domain/odometer';
import type { Context } from '../../context';
import { conflict, forbidden } from '../../errors';
import { lockOdometers } from '../../repositories/mileage';
import {
  findReading,
  hasAcceptedReading,
  isUndecidedReadingBy,
  pageOfReadings,
  readings,
} from '../../repositories/odometer';
import { accessTo, requireVehicles } from '../shared/access';
import { once, type Service } from '../shared/service';
import { mileageChanged } from './mileage';
import { timeTaken } from './readings';

export { pageOfHeldReadings as listHeldReadings } from '../../repositories/odometer';

const access = accessTo('odometer_readings', 'reading', findReading);
export const getReading = access.get;

export const listReadings: Service<typeof api.list> = async (context, query) => {
  await requireVehicles(context, [query.id], 'even archived');
  return pageOfReadings(context, query);
};

export const logReading: Service<typeof api.log> = (context, { id: vehicleId, km, takenAt, clientId }) =>
  once(context, { kind: 'reading', clientId, find: findReading }, async (id) => {
    await requireVehicles(context, [vehicleId]);
    const reading = { id, vehicleId, km, takenAt: timeTaken(context, takenAt) };
    await readings.insert(context, { ...reading, userId: context.actor.id, source: 'manual' });
    mileageChanged(context, [vehicleId]);
  });

/** For a slip of the finger. The figure is judged afresh, at the time that it was first taken. */
export const correctReading: Service<typeof api.update> = async (context, { id, km }) => {
  const reading = await access.lock(context, { id });
  if (reading.source !== 'manual')
    throw conflict('generated', 'This reading came with a request, a service or the vehicle’s form. Correct it there.');
  if (!isManager(context.actor.role) && !(await isUndecidedReadingBy(context, id)))
    throw forbidden('You can correct only a reading of your own that no manager has accepted or voided.');
  if (km !== reading.km) await readings.update(context, id, { km, decision: null });
  mileageChanged(context, [reading.vehicleId]);
  return access.reread(context, { id });
};

async function decide(context: Context, id: string, decision: 'accepted' | 'void'): Promise<OdometerReading> {
  const { vehicleId } = await access.get(context, { id });
  await lockOdometers(context, [vehicleId]);
  await readings.update(context, id, { decision });
  mileageChanged(context, [vehicleId]);
  return access.reread(context, { id });
}

export const acceptReading: Service<typeof api.accept> = async (context, { id }) => {
  const reading = await decide(context, id, 'accepted');
  if (reading.status === 'accepted') return reading;
  throw conflict('overruled', 'A later figure on the vehicle’s form corrected this one. Void that first.');
};

export const voidReading: Service<typeof api.void> = async (context, { id }) => {
  const reading = await decide(context, id, 'void');
  if (await hasAcceptedReading(context, reading.vehicleId)) return reading;
  throw conflict(
    'last_reading',
    'This is the vehicle’s only reading. Correct the figure on the vehicle’s form instead.',
  );
};
