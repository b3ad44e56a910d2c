import type { IncidentDetail } from '@corporate-car/domain/incidents';
import type { ReactNode } from 'react';
import { RaiseAlarm, useIsOverdue } from '../../components/Accident';
import { Banner } from '../../components/Banner';
import { CallManagers } from '../../components/Calls';
import { useAccount } from '../../hooks/useAccount';

/** Tells the driver whether a manager has their accident in hand, and what to do when none has. */
export function Acknowledgement({ accident }: { accident: IncidentDetail }): ReactNode {
  const { when } = useAccount();
  const overdue = useIsOverdue(accident);
  const answer = accident.timeline.find(({ status }) => status && status !== 'reported');
  if (!answer && overdue) {
    return (
      <Banner tone="bad" icon="alert-circle" title="No manager has acknowledged this yet">
        <RaiseAlarm report={accident} />
      </Banner>
    );
  }
  const words = answer
    ? ({
        tone: 'good',
        icon: 'checkmark-circle',
        title: `Acknowledged by ${answer.actorName}`,
        text: when(answer.at),
      } as const)
    : ({
        tone: 'amber',
        icon: 'time',
        title: 'Waiting for a manager',
        text: 'Your report has arrived. You will see here when a manager acknowledges it.',
      } as const);
  return (
    <Banner {...words}>
      <CallManagers />
    </Banner>
  );
}
