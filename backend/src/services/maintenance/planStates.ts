import type { Scope } from '../../context';
import { mileageChanged } from './mileage';

export { requirePlansOf } from './completions';
export const refreshPlans = async (scope: Scope, vehicleIds: string[]): Promise<void> =>
  mileageChanged(scope, vehicleIds);
