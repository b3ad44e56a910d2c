import { daysBetween, formatDay } from '@corporate-car/domain/dates';
import { describeDue, planProgress, type MaintenancePlan } from '@corporate-car/domain/maintenancePlans';
import { counted, kilometres } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { Bar } from '../../components/Bar';
import { SmallButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { RecordCard } from '../../components/RecordCard';
import { StatusTag, toneOf } from '../../components/Tag';
import { Hint } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { go } from '../../navigation/go';

function describeLeft({ kmLeft, dueOn }: MaintenancePlan, today: string): string {
  const days = dueOn ? daysBetween(today, dueOn) : null;
  const side = (left: number): string => (left < 0 ? 'over' : 'left');
  return [
    kmLeft !== null && `${kilometres(Math.abs(kmLeft))} ${side(kmLeft)}`,
    days !== null && `${counted(Math.abs(days), 'day')} ${side(days)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function PlanProgress({ plan }: { plan: MaintenancePlan }): ReactNode {
  const { today } = useAccount();
  return (
    <Column gap={4} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 }}>
      <Bar share={planProgress(plan, today)} label="Share of the interval used" tone={toneOf(plan.state)} />
      <Hint>{describeLeft(plan, today)}</Hint>
    </Column>
  );
}

export function PlanCard({ plan, whole }: { plan: MaintenancePlan; whole?: boolean }): ReactNode {
  const { id, name, vehicleId, openRequestId, forecastOn } = plan;
  return (
    <RecordCard
      icon="speedometer"
      gradient="sky"
      title={name}
      tag={<StatusTag status={plan.state} />}
      onPress={whole ? undefined : () => go('Plan', { id })}
      lines={[
        ['car-outline', plan.plate],
        ['flag-outline', describeDue(plan)],
        ['trending-up-outline', forecastOn && `Estimate: distance reached about ${formatDay(forecastOn)}`],
      ]}
    >
      <Row wrap gap={12}>
        <PlanProgress plan={plan} />
        {openRequestId ? (
          <SmallButton label="See request" about={name} onPress={() => go('Request', { id: openRequestId })} />
        ) : (
          <SmallButton
            label="Request"
            about={name}
            look={plan.state === 'ok' ? 'outline' : 'filled'}
            onPress={() => go('NewRequest', { vehicleId, planId: id, text: `${name}, as planned` })}
          />
        )}
      </Row>
    </RecordCard>
  );
}
