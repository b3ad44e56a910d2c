import { formatDay } from '@corporate-car/domain/dates';
import { describeDue, maintenancePlanEndpoints } from '@corporate-car/domain/maintenancePlans';
import type { ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { ALL, Filters } from '../../components/Chips';
import { TableScreen } from '../../components/TableScreen';
import { StatusTag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { useTitleFor } from '../../hooks/useVehicle';
import { go, useParams } from '../../navigation/go';
import { PlanCard, PlanProgress } from './PlanCard';

export function PlansScreen(): ReactNode {
  const [{ vehicleId, show }, setParams] = useParams('Plans');
  const { manager } = useAccount();
  return (
    <TableScreen
      title={useTitleFor('Maintenance', vehicleId)}
      icon="speedometer"
      pages={usePages(maintenancePlanEndpoints.list, { vehicleId, needsRequest: show && true })}
      filtered={show}
      open={({ id }) => go('Plan', { id })}
      add={manager && { label: 'Add plan', onPress: () => go('PlanForm', { vehicleId }) }}
      header={
        <Filters
          choices={[ALL, { value: 'due', label: 'Due, not requested' }]}
          value={show}
          onChange={(chosen) => setParams({ show: chosen })}
        />
      }
      empty={{
        icon: 'speedometer-outline',
        title: 'No maintenance plans',
        hint: `${manager ? 'Add' : 'Your manager can add'} a plan, such as an oil change every 15,000 km or 12 months.`,
      }}
      card={(plan) => <PlanCard plan={plan} />}
      columns={[
        { label: 'Plan', text: ({ name }) => name },
        { label: 'Vehicle', text: ({ plate }) => plate, flex: 0.8 },
        { label: 'Due', text: describeDue, flex: 1.5 },
        { label: 'Progress', tag: (plan) => <PlanProgress plan={plan} />, flex: 1.8 },
        { label: 'Estimate', text: ({ forecastOn }) => forecastOn && `Likely ${formatDay(forecastOn)}`, under: 'Due' },
        { label: 'State', tag: ({ state }) => <StatusTag status={state} />, least: 104, flex: 0.3 },
      ]}
    />
  );
}
