import type { OdometerReading } from '@corporate-car/domain/odometer';
import { describeOpenWork, type Vehicle, type VehicleUse } from '@corporate-car/domain/vehicles';
import { counted, kilometres } from '@corporate-car/domain/words';
import { refusal } from '../../api/failure';
import type { Question } from '../../components/Dialog';
import { isUnusualNow } from '../maintenance/unusualReading';

const MOST_NAMED = 3;

function someOf(names: string[]): string {
  const more = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

/** What deleting would do. It throws the refusal that the server would give, so that nobody is asked in vain. */
export function describeRemoval(
  { plate, drivers }: Vehicle,
  { hasOpenWork, hasHistory, planNames }: VehicleUse,
): string {
  if (hasOpenWork) throw refusal(describeOpenWork(plate));
  const plans = planNames.length > 0 && `${counted(planNames.length, 'maintenance plan')} (${someOf(planNames)})`;
  return [
    hasHistory
      ? `${plate} has history, so it is archived and keeps its records. Its reminders stop${plans ? `, with ${plans}` : ''}.`
      : `${plate} is deleted for good${plans ? `, with ${plans}` : ''}.`,
    drivers.length > 0 && `It is taken from ${someOf(drivers.map((driver) => driver.displayName))}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** A figure that the car cannot have reached by driving corrects the one that it shows. */
export function askAboutCorrection(vehicle: Vehicle, km: number, readings: OdometerReading[]): Question | undefined {
  if (!Number.isInteger(km) || !isUnusualNow(vehicle, km)) return undefined;
  const higher = readings.filter((reading) => reading.status !== 'void' && reading.km > km).map((each) => each.km);
  const figures = [...new Set([vehicle.odometerKm, ...higher])].sort((a, b) => a - b).map(kilometres);
  return {
    title: `Correct the odometer to ${kilometres(km)}?`,
    text:
      km < vehicle.odometerKm
        ? `Every higher reading is voided: ${someOf(figures)}. The maintenance plans follow.`
        : `${kilometres(vehicle.odometerKm)} is taken as a mistake and voided, and the maintenance plans follow. If the car has been driven that far, use Log odometer instead.`,
    yes: 'Correct it',
  };
}
