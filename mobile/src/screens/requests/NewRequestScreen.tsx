import { addDays } from '@corporate-car/domain/dates';
import {
  MAX_REQUEST_PHOTOS,
  serviceRequestEndpoints,
  type ServiceRequest,
} from '@corporate-car/domain/serviceRequests';
import { shortened } from '@corporate-car/domain/words';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { refusal } from '../../api/failure';
import { useRead } from '../../api/reading';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Card';
import type { Question } from '../../components/Dialog';
import { AboutVehicle, type VehicleFormProps } from '../../components/form/AboutVehicle';
import { ChoiceField, FileField } from '../../components/form/ChoiceFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { VehicleField } from '../../components/form/RecordFields';
import { checked, orBlank, useForm, valuesOf } from '../../components/form/useForm';
import { PendingPart } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { useVehicle } from '../../hooks/useVehicle';
import { go, goOnTo, useParams } from '../../navigation/go';
import { sendOrQueue } from '../../offline/outbox';
import { askAboutReading } from '../maintenance/unusualReading';
import { RequestFields } from './RequestFields';

const PAST_DATE = 'Choose today or a later day.';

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
    ask: ({ odometerKm }): Question | undefined => askAboutReading(vehicle, odometerKm),
    save: async ({ photos, ...values }) => {
      // The server cannot refuse this, since the day may have passed while the request waited for a connection.
      if (values.preferredDate && values.preferredDate < today) throw refusal(PAST_DATE, { preferredDate: PAST_DATE });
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
  const others = vehicle?.drivers.filter(({ id }) => id !== user.id) ?? [];
  const ownDriver = !manager || vehicle?.driverIds.includes(user.id);
  const driverId = ownDriver ? null : orBlank(others[0]?.id);
  const asDrafted = chosenId === draft?.args.vehicleId;
  // One car's odometer and driver never stay on for another, and a late answer never replaces a typed figure.
  const startOver = useEffectEvent(
    () => !asDrafted && form.prefill({ odometerKm: orBlank(vehicle?.odometerKm), driverId }),
  );
  const fillIn = useEffectEvent(
    () =>
      vehicle &&
      form.prefill({
        ...(form.values.odometerKm === null && { odometerKm: vehicle.odometerKm }),
        ...(!asDrafted && { driverId }),
      }),
  );
  useEffect(() => void startOver(), [chosenId]);
  useEffect(() => void fillIn(), [vehicle?.id]);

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
          <ChoiceField
            {...form.field('driverId', 'For')}
            choices={[
              ...others.map(({ id, displayName }) => ({ value: id, label: displayName })),
              { value: null, label: 'Me' },
            ]}
          />
        )}
        <RequestFields field={form.field} />
        <FileField {...form.field('photos', `Photos (up to ${MAX_REQUEST_PHOTOS})`)} most={MAX_REQUEST_PHOTOS} />
      </Section>
    </FormScreen>
  );
}

export const NewRequestScreen = (): ReactNode => (
  <AboutVehicle kind="request" title="Request service" form={NewRequest} />
);
