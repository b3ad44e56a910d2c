import { formatDay } from '@corporate-car/domain/dates';
import type { Trouble } from '@corporate-car/domain/health';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { IconSquare } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState, Pending } from '../../components/States';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useHome } from '../../hooks/useHome';
import { CAUSES, JOB_NAMES, TROUBLES } from './troubles';

function TroubleCard({ trouble }: { trouble: Trouble }): ReactNode {
  const { when, dayOf } = useAccount();
  const { kind, since, job, cause, freeBytes, lastBackupOn, expiresAt, jumpedFrom } = trouble;
  const { label, icon, tone, effect, remedy } = TROUBLES[kind];
  return (
    <Card stripe={tone} style={{ padding: 18, gap: 14 }}>
      <Row gap={12}>
        <IconSquare name={icon} tone={tone} />
        <Text type="name" role="heading" style={{ flex: 1 }}>
          {label}
        </Text>
      </Row>
      <Text>{effect}</Text>
      <Column gap={6}>
        <Facts
          facts={{
            Job: job && (JOB_NAMES[job] ?? job),
            From: jumpedFrom && formatDay(dayOf(jumpedFrom)),
            To: jumpedFrom && formatDay(dayOf(since)),
            Since: !jumpedFrom && when(since),
            Cause: cause && (CAUSES[cause] ?? cause),
            'Free space':
              freeBytes === 0
                ? 'Almost none'
                : freeBytes !== undefined && `About ${(freeBytes / 2 ** 20).toLocaleString()} MB`,
            'Last backup': lastBackupOn && formatDay(lastBackupOn),
            Expires: kind === 'certificate_expiring' && expiresAt && when(expiresAt),
          }}
        />
      </Column>
      <Column gap={2}>
        <Text type="label">For whoever runs the server</Text>
        <Text selectable>{remedy}</Text>
      </Column>
    </Card>
  );
}

export function ServerScreen(): ReactNode {
  const home = useHome();
  const troubles = home.data?.serverTroubles ?? [];
  return (
    <Screen title="Server" width="form" reload={home.reload}>
      {!home.data && <Pending reading={home} />}
      {home.data && troubles.length === 0 && (
        <EmptyState
          icon="checkmark-circle-outline"
          title="Nothing needs attention"
          hint="The server checks its backups, disks, jobs, certificate and date every minute."
        />
      )}
      {troubles.map((trouble) => (
        <TroubleCard key={`${trouble.kind} ${trouble.job}`} trouble={trouble} />
      ))}
    </Screen>
  );
}
