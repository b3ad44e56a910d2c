import {
  INCIDENT_NAMES,
  incidentEndpoints,
  statusesAfter,
  type Incident,
  type IncidentStatus,
} from '@corporate-car/domain/incidents';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Call, CallManagers } from '../../components/Calls';
import { Section } from '../../components/Card';
import { choicesOf } from '../../components/Chips';
import { Facts } from '../../components/Facts';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { Submit } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useForm } from '../../components/form/useForm';
import { Attachments } from '../../components/media/Attachments';
import { PhotosToFollow } from '../../components/Queued';
import { RecordCard } from '../../components/RecordCard';
import { PendingScreen, Screen } from '../../components/Screen';
import { StatusTag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Timeline } from '../../components/Timeline';
import { showDone } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { useSeen } from '../../hooks/useSeen';
import { useParams } from '../../navigation/go';
import { describePosition } from '../../services/location';

function StatusForm({ incident, next }: { incident: Incident; next: IncidentStatus }): ReactNode {
  const form = useForm({
    defaults: { status: next, resolution: incident.resolution },
    save: async (values, { send }) => {
      await send(incidentEndpoints.update, { ...values, id: incident.id, version: incident.version });
      form.prefill({ ...values, status: statusesAfter(values.status)[0] });
      showDone('The driver has been told');
    },
  });
  return (
    <Section icon="flag" title="Next step">
      <ChoiceField {...form.field('status', 'Status')} choices={choicesOf(statusesAfter(incident.status))} />
      {form.values.status === 'resolved' && <TextField {...form.field('resolution', 'Resolution')} kind="long" />}
      <Submit form={form} action="Set status" />
    </Section>
  );
}

export function IncidentScreen(): ReactNode {
  const [{ id }] = useParams('Incident');
  const { manager, when } = useAccount();
  const reading = useRead(incidentEndpoints.get, { id });
  useSeen(`/incidents/${id}`);
  const incident = reading.data;
  if (!incident) return <PendingScreen title="Incident" reading={reading} />;
  const { kind, lat, lng, injuries } = incident;
  const [next] = statusesAfter(incident.status);
  return (
    <Screen title={INCIDENT_NAMES[kind]} reload={reading.reload}>
      <RecordCard
        icon="warning"
        gradient="red"
        title={incident.plate}
        tag={<StatusTag status={incident.status} />}
        lines={[
          ['person-outline', incident.driverName],
          ['time-outline', when(incident.createdAt)],
        ]}
      >
        <Text selectable>{incident.description}</Text>
        <Facts
          facts={{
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
      {next && (manager ? <Call who="driver" phone={incident.driverPhone} /> : <CallManagers />)}
      {next && manager && <StatusForm incident={incident} next={next} />}
      <Timeline entries={incident.timeline} />
    </Screen>
  );
}
