import { canFollow } from '@corporate-car/domain/mileage';
import type { ReadingStatus } from '@corporate-car/domain/odometer';
import type { Vehicle } from '@corporate-car/domain/vehicles';
import { kilometres } from '@corporate-car/domain/words';
import type { Question } from '../../components/Dialog';

/** By the server's own rule, so that it can be asked without a connection. */
export const isUnusualNow = ({ odometerKm, odometerAt, maxKmPerDay }: Vehicle, km: number): boolean =>
  !canFollow({ km: odometerKm, at: Date.parse(odometerAt) }, { km, at: Date.now() }, maxKmPerDay);

/** For a form's `ask`, where the figure is what the odometer shows now. */
export function askAboutReading(vehicle: Vehicle | undefined, km: number | null): Question | undefined {
  if (!vehicle || km === null || !Number.isInteger(km) || !isUnusualNow(vehicle, km)) return undefined;
  const rise = km - vehicle.odometerKm;
  return {
    title: `Is ${kilometres(km)} right?`,
    text: `That is ${kilometres(Math.abs(rise))} ${rise < 0 ? 'less' : 'more'} than the last reading, ${kilometres(vehicle.odometerKm)}. A figure like this waits for a manager before it counts.`,
    yes: 'Yes, save it',
    no: 'Change it',
  };
}

const REMARKS: Record<ReadingStatus, string | undefined> = {
  accepted: undefined,
  held: 'The reading looks unusual, and counts only once a manager accepts it.',
  void: 'The reading is void, and does not count.',
};

/** What to say of a reading that does not count. */
export const readingRemark = (status: ReadingStatus | undefined): string | undefined => status && REMARKS[status];

/** A confirmation, followed by that remark if there is one. */
export const withRemark = (done: string, status: ReadingStatus | undefined): string =>
  [done, readingRemark(status)].filter(Boolean).join('. ');
