import { INCIDENT_NAMES, incidentEndpoints, MAX_INCIDENT_PHOTOS } from '@corporate-car/domain/incidents';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { CallEmergency, CallManagers } from '../../components/Calls';
import { Section } from '../../components/Card';
import { choicesOf } from '../../components/Chips';
import { AboutVehicle, type VehicleFormProps } from '../../components/form/AboutVehicle';
import { ChoiceField, FileField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { VehicleField } from '../../components/form/RecordFields';
import { TextField } from '../../components/form/TextFields';
import { checked, useForm, valuesOf } from '../../components/form/useForm';
import { useResolved } from '../../hooks/useResolved';
import { goOnTo, useParams } from '../../navigation/go';
import { discardQueued, sendOrQueue } from '../../offline/outbox';
import { currentPosition, describePosition } from '../../services/location';

const titleOf = (accident: boolean): string => (accident ? 'Report accident' : 'Report a problem');

const emergency = (
  <Banner tone="bad" icon="medkit" title="Is anyone hurt or in danger?" text="Call the emergency number first.">
    <CallEmergency />
  </Banner>
);

function Report({ draft, ownCar }: VehicleFormProps<'incident'>): ReactNode {
  const [{ kind = 'technical' }] = useParams('Report');
  // A draft keeps the position where it was written.
  const { lat, lng } = draft?.args ?? {};
  const position = useResolved('once', async () =>
    draft ? (lat == null || lng == null ? null : { lat, lng }) : currentPosition(),
  );
  const form = useForm({
    defaults: {
      ...valuesOf(
        { kind, vehicleId: ownCar, injuries: false, ...draft?.args },
        'kind',
        'vehicleId',
        'description',
        'injuries',
        'locationText',
        'otherParty',
      ),
      photos: draft?.photoUris ?? [],
    },
    save: async ({ photos, injuries, otherParty, ...values }) => {
      const id = await sendOrQueue(
        'incident',
        checked(incidentEndpoints.create, {
          ...values,
          ...position,
          ...(values.kind === 'accident' && { injuries, otherParty }),
        }),
        photos,
      );
      if (draft) await discardQueued(draft);
      if (id) goOnTo('Incident', { id });
      else goOnTo('Outbox');
    },
  });
  const accident = form.values.kind === 'accident';
  const gps = position
    ? `GPS: ${describePosition(position)}`
    : position === null
      ? 'No GPS position. Say where you are.'
      : 'Looking for your position…';

  return (
    <FormScreen title={titleOf(accident)} form={form} action="Send report" danger={accident}>
      {accident && emergency}
      <Section icon="warning" title="What happened">
        <ChoiceField {...form.field('kind', 'Type')} choices={choicesOf(['technical', 'accident'], INCIDENT_NAMES)} />
        <VehicleField {...form.field('vehicleId', 'Vehicle')} />
        <TextField {...form.field('description', 'Description')} kind="long" />
        {accident && (
          <ChoiceField
            {...form.field('injuries', 'Injuries')}
            choices={[
              { value: false, label: 'No' },
              { value: true, label: 'Yes' },
            ]}
          />
        )}
        <TextField {...form.field('locationText', 'Location')} icon="location-outline" hint={gps} />
        {accident && (
          <TextField
            {...form.field('otherParty', 'Other party (optional)')}
            kind="long"
            hint="Name, phone, plate and insurer."
          />
        )}
        <FileField {...form.field('photos', `Photos (up to ${MAX_INCIDENT_PHOTOS})`)} most={MAX_INCIDENT_PHOTOS} />
      </Section>
    </FormScreen>
  );
}

export function ReportScreen(): ReactNode {
  const accident = useParams('Report')[0].kind === 'accident';
  return (
    <AboutVehicle
      kind="incident"
      title={titleOf(accident)}
      form={Report}
      meanwhile={
        <>
          {accident && emergency}
          <CallManagers />
        </>
      }
    />
  );
}
