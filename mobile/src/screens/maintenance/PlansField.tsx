import { maintenancePlanEndpoints } from '@corporate-car/domain/maintenancePlans';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { ChoiceField } from '../../components/form/ChoiceFields';
import type { FieldProps } from '../../components/form/useForm';
import { PendingPart } from '../../components/States';

/** Shows nothing for a vehicle that has no plans. */
export function PlansField({ vehicleId, ...props }: FieldProps & { vehicleId: string | null }): ReactNode {
  const reading = useRead(maintenancePlanEndpoints.list, vehicleId ? { vehicleId } : null);
  if (!reading.data) return vehicleId && <PendingPart reading={reading} name="This car’s maintenance plans" />;
  const plans = reading.data.items;
  return (
    plans.length > 0 && <ChoiceField {...props} choices={plans.map(({ id, name }) => ({ value: id, label: name }))} />
  );
}
