import { formatDay } from '@corporate-car/domain/dates';
import { maintenancePlanEndpoints } from '@corporate-car/domain/maintenancePlans';
import { counted, kilometres } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { write } from '../../api/calls';
import { useRead } from '../../api/reading';
import { SmallButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { editAction } from '../../components/form/AddOrEdit';
import { Row } from '../../components/Layout';
import { RemoveButton } from '../../components/RemoveButton';
import { PendingScreen, Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useSeen } from '../../hooks/useSeen';
import { go, useParams } from '../../navigation/go';
import { PlanCard } from './PlanCard';

export function PlanScreen(): ReactNode {
  const [{ id }] = useParams('Plan');
  const { manager } = useAccount();
  const reading = useRead(maintenancePlanEndpoints.get, { id });
  useSeen(`/maintenance-plans/${id}`);
  const plan = reading.data;
  if (!plan) return <PendingScreen title="Maintenance plan" reading={reading} />;
  const { vehicleId, everyKm, everyMonths } = plan;
  return (
    <Screen
      title="Maintenance plan"
      reload={reading.reload}
      actions={[manager && editAction(() => go('PlanForm', { id }))]}
    >
      <PlanCard plan={plan} whole />
      <Section icon="repeat" title="Interval" subtitle="Counted from the last time that the work was done.">
        <Facts
          facts={{
            Every: [everyKm && kilometres(everyKm), everyMonths && counted(everyMonths, 'month')]
              .filter(Boolean)
              .join(' or '),
            'Last done': `${formatDay(plan.lastDoneOn)} at ${kilometres(plan.lastDoneKm)}`,
          }}
        />
      </Section>
      <Row wrap>
        <SmallButton label="Log odometer" onPress={() => go('NewReading', { vehicleId })} />
        {manager && (
          <SmallButton
            label="Log a past service"
            onPress={() => go('ExpenseForm', { vehicleId, planId: id, category: 'service' })}
          />
        )}
        {manager && (
          <RemoveButton
            label="Delete plan"
            warning="Its reminders stop. Past services stay in History."
            remove={() => write(maintenancePlanEndpoints.remove, { id })}
          />
        )}
      </Row>
    </Screen>
  );
}
