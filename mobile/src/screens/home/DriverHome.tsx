import { formatDay } from '@corporate-car/domain/dates';
import { documentName } from '@corporate-car/domain/documents';
import type { Home } from '@corporate-car/domain/home';
import { describeExpiry, statusOn } from '@corporate-car/domain/validity';
import type { Vehicle } from '@corporate-car/domain/vehicles';
import { counted } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { SmallButton } from '../../components/Button';
import { Heading } from '../../components/Card';
import { Row, Split } from '../../components/Layout';
import { Queued } from '../../components/Queued';
import { RecordCard } from '../../components/RecordCard';
import { StatusTag, toneOf } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useQueued } from '../../hooks/useQueued';
import { go } from '../../navigation/go';
import { PlanCard } from '../maintenance/PlanCard';
import { VisitCard } from '../requests/VisitCard';
import { VehicleCard } from '../vehicles/VehicleCard';
import { openCounter } from './counters';

function OwnVehicle({ vehicle, readingWanted }: { vehicle: Vehicle; readingWanted: boolean }): ReactNode {
  const { dayOf } = useAccount();
  return (
    <VehicleCard vehicle={vehicle} onPress={() => go('Vehicle', { id: vehicle.id })}>
      <Row wrap spread>
        <Text type="small" muted tone={readingWanted ? 'caution' : undefined}>
          {readingWanted ? 'Time for a new reading' : `Read on ${formatDay(dayOf(vehicle.odometerAt))}`}
        </Text>
        <SmallButton
          label="Log odometer"
          about={vehicle.plate}
          onPress={() => go('NewReading', { vehicleId: vehicle.id })}
        />
      </Row>
    </VehicleCard>
  );
}

function Glance({ home }: { home: Home }): ReactNode {
  const { today } = useAccount();
  const {
    documents: { next },
    counters: { unpaidFines: unpaid, disputedFines: disputed },
    threads: { unread },
    policies: { latest, toAcknowledge },
  } = home;
  const status = next && statusOn(next.expiresOn, today);
  return (
    <>
      <Heading icon="eye" title="At a glance" />
      {next?.expiresOn && status ? (
        <RecordCard
          icon="document-text"
          stripe={toneOf(status)}
          title={documentName(next)}
          tag={<StatusTag status={status} />}
          lines={[['time-outline', `${next.ownerName} · ${describeExpiry(next.expiresOn, today)}`]]}
          onPress={() => go('Document', { id: next.id })}
        />
      ) : (
        <RecordCard
          icon="document-text"
          stripe="neutral"
          title="No document to renew"
          onPress={() => go('Documents')}
        />
      )}
      <RecordCard
        icon="receipt"
        stripe={unpaid > 0 ? 'amber' : 'good'}
        title={unpaid > 0 ? counted(unpaid, 'unpaid fine') : 'No unpaid fines'}
        onPress={() => (unpaid > 0 ? openCounter('unpaidFines') : go('Fines'))}
      />
      {disputed > 0 && (
        <RecordCard
          icon="hand-left"
          stripe="sky"
          title={counted(disputed, 'disputed fine')}
          onPress={() => openCounter('disputedFines')}
        />
      )}
      <RecordCard
        icon="chatbubbles"
        stripe={unread > 0 ? 'sky' : 'neutral'}
        title={unread > 0 ? counted(unread, 'unread message') : 'No unread messages'}
        onPress={() => go('Chat')}
      />
      {latest && (
        <RecordCard
          icon="book"
          stripe="violet"
          title={latest.title}
          lines={[
            ['book-outline', 'Latest policy'],
            ['alert-circle-outline', toAcknowledge > 0 && `${toAcknowledge} to read and confirm`, 'caution'],
          ]}
          onPress={() => go('Policies')}
        />
      )}
    </>
  );
}

export function DriverHome({ home }: { home: Home }): ReactNode {
  const {
    vehicles,
    serviceRequests: { visits },
    maintenance,
  } = home;
  const unsent = useQueued('request');
  const plans = maintenance.plans
    .filter((plan) => !plan.openRequestId)
    .filter((plan, index) => index === 0 || plan.state !== 'ok');
  return (
    <Split side={<Glance home={home} />}>
      {vehicles.length === 0 && (
        <RecordCard
          icon="car"
          stripe="caution"
          title="No vehicle assigned — contact your manager"
          onPress={() => go('Chat')}
        />
      )}
      {vehicles.map((vehicle) => (
        <OwnVehicle
          key={vehicle.id}
          vehicle={vehicle}
          readingWanted={maintenance.readingWantedFor.includes(vehicle.id)}
        />
      ))}
      <Heading
        icon="construct"
        title="Open requests"
        subtitle={visits.length + unsent.length === 0 ? 'None' : undefined}
        action={{ label: 'See all', onPress: () => go('Requests') }}
      />
      {unsent.map((item) => (
        <Queued key={item.clientId} item={item} />
      ))}
      {visits.map((visit) => (
        <VisitCard key={visit.id} request={visit} />
      ))}
      {plans.length > 0 && <Heading icon="speedometer" title="Coming maintenance" />}
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
    </Split>
  );
}
