import { arrivedLate } from '@corporate-car/domain/dates';
import { INCIDENT_NAMES, incidentEndpoints, mayCorrect } from '@corporate-car/domain/incidents';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Call, CallManagers } from '../../components/Calls';
import { Facts } from '../../components/Facts';
import { editAction } from '../../components/form/AddOrEdit';
import { Attachments } from '../../components/media/Attachments';
import { PhotosToFollow } from '../../components/Queued';
import { RecordCard } from '../../components/RecordCard';
import { PendingScreen, Screen } from '../../components/Screen';
import { StatusTag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Timeline } from '../../components/Timeline';
import { useAccount } from '../../hooks/useAccount';
import { useSeen } from '../../hooks/useSeen';
import { go, useParams } from '../../navigation/go';
import { describePosition } from '../../services/location';
import { Acknowledgement } from './Acknowledgement';
import { StatusForm } from './StatusForm';

export function IncidentScreen(): ReactNode {
  const [{ id }] = useParams('Incident');
  const { manager, user, when } = useAccount();
  const reading = useRead(incidentEndpoints.get, { id });
  useSeen(`/incidents/${id}`);
  const incident = reading.data;
  if (!incident) return <PendingScreen title="Incident" reading={reading} />;
  const { kind, lat, lng, injuries, createdAt, occurredAt } = incident;
  const open = incident.status !== 'resolved';
  const ownAccident = !manager && kind === 'accident' && !incident.loggedById;
  return (
    <Screen
      title={INCIDENT_NAMES[kind]}
      reload={reading.reload}
      actions={[mayCorrect(incident, user) && editAction(() => go('CorrectReport', { id }))]}
    >
      {open && ownAccident && <Acknowledgement accident={incident} />}
      <RecordCard
        icon="warning"
        gradient="red"
        title={incident.plate}
        tag={<StatusTag status={incident.status} />}
        lines={[
          ['person-outline', incident.driverName],
          ['time-outline', when(occurredAt)],
        ]}
      >
        <Text selectable>{incident.description}</Text>
        <Facts
          facts={{
            'Report arrived': arrivedLate(occurredAt, createdAt) && when(createdAt),
            Injuries: kind === 'accident' && (injuries ? 'Yes' : 'No'),
            Location: incident.locationText,
            Coordinates: lat === null || lng === null ? 'Not recorded' : describePosition({ lat, lng }),
            'Other party': incident.otherParty,
            Resolution: incident.resolution,
          }}
        />
        <Attachments files={incident.photoPaths} />
      </RecordCard>
      <PhotosToFollow recordId={id} />
      {open && !ownAccident && (manager ? <Call who="driver" phone={incident.driverPhone} /> : <CallManagers />)}
      {manager && <StatusForm incident={incident} />}
      <Timeline entries={incident.timeline} />
    </Screen>
  );
}
