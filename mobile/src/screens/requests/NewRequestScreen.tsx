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
import { ChoiceField, FileField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { VehicleField } from '../../components/form/RecordFields';
import { NumberField, TextField } from '../../components/form/TextFields';
import { checked, useForm, valuesOf, type Form } from '../../components/form/useForm';
import { PendingScreen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useDraft, type Draft } from '../../hooks/useDraft';
import { useHome } from '../../hooks/useHome';
import { useVehicle } from '../../hooks/useVehicle';
import { go, goOnTo, useParams } from '../../navigation/go';
import { discardQueued, sendOrQueue } from '../../offline/outbox';

export function RequestFields({
  field,
}: Pick<Form<Record<'type' | 'description' | 'preferredDate', unknown>>, 'field'>): ReactNode {
  return (
    <>
      <ChoiceField {...field('type', 'Type')} choices={choicesOf(['maintenance', 'repair'])} />
      <TextField {...field('description', 'Description')} kind="long" />
      <DateField {...field('preferredDate', 'Preferred date')} />
    </>
  );
}

function NewRequest({ draft, ownCar }: { draft: Draft<'request'> | null; ownCar?: string }): ReactNode {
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
      const links = values.vehicleId === vehicleId && !draft && { planIds: start.planIds, documentId };
      const id = await sendOrQueue(
        'request',
        checked(serviceRequestEndpoints.create, { ...values, ...links, takenAt: new Date().toISOString() }),
        photos,
      );
      if (draft) await discardQueued(draft);
      if (id) goOnTo('Request', { id });
      else finish('Saved. It will be sent as soon as there is a connection.');
    },
  });

  const vehicle = useVehicle(form.values.vehicleId).data;
  const open =
    useRead(serviceRequestEndpoints.list, vehicle ? { vehicleId: vehicle.id, open: true } : null).data?.items ?? [];
  const prefill = useEffectEvent(
    () =>
      vehicle &&
      vehicle.id !== draft?.args.vehicleId &&
      form.prefill({ odometerKm: vehicle.odometerKm, driverId: null }),
  );
  useEffect(() => void prefill(), [vehicle?.id]);
  const others =
    vehicle?.drivers
      .filter(({ id }) => id !== user.id)
      .map(({ id, displayName }) => ({ value: id, label: displayName })) ?? [];

  return (
    <FormScreen title="Request service" form={form} action="Send request">
      {open.slice(0, 3).map(({ id, number, description }) => (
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

export function NewRequestScreen(): ReactNode {
  const [home, draft] = [useHome(), useDraft('request', useParams('NewRequest')[0].draft)];
  return home.data && draft !== undefined ? (
    <NewRequest draft={draft} ownCar={home.data.vehicles[0]?.id} />
  ) : (
    <PendingScreen title="Request service" reading={home} />
  );
}
