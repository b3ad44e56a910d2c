import { addDays } from '@corporate-car/domain/dates';
import {
  MAX_REQUEST_PHOTOS,
  serviceRequestEndpoints,
  type ServiceRequest,
} from '@corporate-car/domain/serviceRequests';
import { shortened } from '@corporate-car/domain/words';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Card';
import { choicesOf } from '../../components/Chips';
import { AboutVehicle, type VehicleFormProps } from '../../components/form/AboutVehicle';
import { ChoiceField, FileField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { VehicleField } from '../../components/form/RecordFields';
import { NumberField, TextField } from '../../components/form/TextFields';
import { checked, orBlank, useForm, valuesOf, type Fields } from '../../components/form/useForm';
import { PendingPart } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { useVehicle } from '../../hooks/useVehicle';
import { go, goOnTo, useParams } from '../../navigation/go';
import { sendOrQueue } from '../../offline/outbox';

export function RequestFields({ field }: Fields<'type' | 'description' | 'preferredDate'>): ReactNode {
  return (
    <>
      <ChoiceField {...field('type', 'Type')} choices={choicesOf(['maintenance', 'repair'])} />
      <TextField {...field('description', 'Description')} kind="long" />
      <DateField {...field('preferredDate', 'Preferred date')} />
    </>
  );
}

function NewRequest({ draft, ownCar }: VehicleFormProps<'request'>): ReactNode {
  const [{ vehicleId = ownCar, planId, documentId, text }] = useParams('NewRequest');
  const { today, manager, user } = useAccount();
  const start = {
    vehicleId,
    type: 'maintenance' as ServiceRequest['type'],
    description: text,
    preferredDate: addDays(today, 1),
    planIds: planId ? [planId] : [],
    documentId,
    ...draft?.args,
  };
  const form = useForm({
    defaults: {
      ...valuesOf(start, 'vehicleId', 'type', 'description', 'odometerKm', 'preferredDate', 'driverId'),
      photos: draft?.photoUris ?? [],
    },
    save: async ({ photos, ...values }) => {
      // A refused draft may have been refused for these links, so it goes without them.
      const linked = values.vehicleId === start.vehicleId && !draft?.failure;
      const links = linked && { planIds: start.planIds, documentId: start.documentId };
      const takenAt = (values.odometerKm === draft?.args.odometerKm && draft.args.takenAt) || new Date().toISOString();
      const id = await sendOrQueue(
        'request',
        checked(serviceRequestEndpoints.create, { ...values, ...links, takenAt }),
        photos,
        draft,
      );
      if (id) goOnTo('Request', { id });
      else finish('Saved. It will be sent as soon as there is a connection.');
    },
  });

  const chosenId = form.values.vehicleId;
  const chosen = useVehicle(chosenId);
  const vehicle = chosen.data;
  const open = useRead(serviceRequestEndpoints.list, vehicle ? { vehicleId: vehicle.id, open: true } : null);
  // One car's odometer and driver never stay on for another, and a late answer never replaces a typed figure.
  const startOver = useEffectEvent(
    () =>
      chosenId !== draft?.args.vehicleId && form.prefill({ odometerKm: orBlank(vehicle?.odometerKm), driverId: null }),
  );
  const fillBlank = useEffectEvent(
    () => vehicle && form.values.odometerKm === null && form.prefill({ odometerKm: vehicle.odometerKm }),
  );
  useEffect(() => void startOver(), [chosenId]);
  useEffect(() => void fillBlank(), [vehicle?.id]);
  const others =
    vehicle?.drivers
      .filter(({ id }) => id !== user.id)
      .map(({ id, displayName }) => ({ value: id, label: displayName })) ?? [];

  return (
    <FormScreen title="Request service" form={form} action="Send request">
      <PendingPart reading={open} name="This car’s open requests" quiet />
      {open.data?.items.slice(0, 3).map(({ id, number, description }) => (
        <Banner
          key={id}
          tone="sky"
          icon="information-circle"
          title={`#${number} is already open`}
          text={shortened(description)}
          onPress={() => go('Request', { id })}
        />
      ))}
      <Section icon="construct" title="What is needed">
        <VehicleField {...form.field('vehicleId', 'Vehicle')} />
        <PendingPart reading={chosen} name="Its drivers and odometer" quiet />
        {manager && others.length > 0 && (
          <ChoiceField {...form.field('driverId', 'For')} choices={[{ value: null, label: 'Me' }, ...others]} />
        )}
        <RequestFields field={form.field} />
        <NumberField {...form.field('odometerKm', 'Odometer (km)')} />
        <FileField {...form.field('photos', `Photos (up to ${MAX_REQUEST_PHOTOS})`)} most={MAX_REQUEST_PHOTOS} />
      </Section>
    </FormScreen>
  );
}

export const NewRequestScreen = (): ReactNode => (
  <AboutVehicle kind="request" title="Request service" form={NewRequest} />
);
