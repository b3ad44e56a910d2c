import { formatDay } from '@corporate-car/domain/dates';
import { maintenancePlanEndpoints } from '@corporate-car/domain/maintenancePlans';
import { odometerEndpoints } from '@corporate-car/domain/odometer';
import { useRead } from '../../api/reading';
import type { Question } from '../../components/Dialog';
import { useAccount } from '../../hooks/useAccount';

interface PastService {
  vehicleId: string | null;
  date: string | null;
  odometerKm: number | null;
  planIds: string[];
}

/** The question for a service with no figure that is older than all of the car's readings, if it completes a plan by distance. */
export function useUnknownKmQuestion({ vehicleId, date, odometerKm, planIds }: PastService): Question | undefined {
  const { dayOf } = useAccount();
  const id = odometerKm === null && planIds.length > 0 && vehicleId;
  const plans = useRead(maintenancePlanEndpoints.list, id ? { vehicleId: id } : null).data?.items;
  const readings = useRead(odometerEndpoints.list, id ? { id, status: 'accepted' } : null).data;
  const plan = plans?.find((each) => each.everyKm && planIds.includes(each.id));
  const first = readings?.nextCursor ? undefined : readings?.items.at(-1);
  if (!id || !date || !plan || !first || dayOf(first.takenAt) <= date) return undefined;
  return {
    title: 'Save without the odometer?',
    text: `${first.plate} has no reading as old as ${formatDay(date)}, so ${plan.name} may fall due late. The invoice usually has the figure.`,
    yes: 'Save without it',
    no: 'Add it',
  };
}
