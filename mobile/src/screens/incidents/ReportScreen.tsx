import { HOUR_MS, wallTime } from '@corporate-car/domain/dates';
import { incidentEndpoints, MAX_INCIDENT_PHOTOS } from '@corporate-car/domain/incidents';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { CallEmergency, CallManagers } from '../../components/Calls';
import { Section } from '../../components/Card';
import { AboutVehicle, type VehicleFormProps } from '../../components/form/AboutVehicle';
import { FileField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { checked, useForm, valuesOf } from '../../components/form/useForm';
import { useAccount } from '../../hooks/useAccount';
import type { Draft } from '../../hooks/useDraft';
import { useVehicle } from '../../hooks/useVehicle';
import { goBack, goOnTo, useParams } from '../../navigation/go';
import { sendOrQueue } from '../../offline/outbox';
import { writtenAt } from '../../offline/queueItems';
import { describePosition, findPosition, type Position } from '../../services/location';
import { instantOf, NO_ACCIDENT, REPORT_FIELDS, ReportFields } from './ReportFields';

/** For this long after it happened, the driver is taken to be still at the scene. */
const AT_THE_SCENE_MS = HOUR_MS;

const titleOf = (accident: boolean): string => (accident ? 'Report accident' : 'Report a problem');

const emergency = (
  <Banner tone="bad" icon="medkit" title="Is anyone hurt or in danger?" text="Call the emergency number first.">
    <CallEmergency />
  </Banner>
);

/** Undefined while the first try lasts. A draft keeps the position where it was written. */
function usePosition(draft: Draft<'incident'> | null): Position | null | undefined {
  const [found, setFound] = useState<Position | null>();
  useEffect(() => (draft ? undefined : findPosition(setFound)), [draft]);
  if (!draft) return found;
  const { lat, lng } = draft.args;
  return lat == null || lng == null ? null : { lat, lng };
}

const describeGps = (position: Position | null | undefined): string =>
  position
    ? `GPS: ${describePosition(position)}`
    : position === null
      ? 'No GPS position. Say where it happened.'
      : 'Looking for your position. You need not wait for it.';

function Report({ draft, ownCar }: VehicleFormProps<'incident'>): ReactNode {
  const [{ kind = 'technical' }] = useParams('Report');
  const { company, user, manager } = useAccount();
  const [begunAt] = useState(() => (draft ? (draft.args.occurredAt ?? writtenAt(draft)) : new Date().toISOString()));
  const here = usePosition(draft);

  /** Where the device is says nothing about someone else's accident, or yesterday's. */
  const positionOf = ({ driverId, occurredAt }: { driverId: string | null; occurredAt: string | null }) =>
    (driverId ?? user.id) === user.id &&
    (occurredAt ?? '') >= wallTime(Date.parse(begunAt) - AT_THE_SCENE_MS, company.timeZone)
      ? here
      : null;

  const form = useForm({
    defaults: {
      ...valuesOf({ kind, vehicleId: ownCar, injuries: false, ...draft?.args }, ...REPORT_FIELDS),
      occurredAt: wallTime(begunAt, company.timeZone),
      photos: draft?.photoUris ?? [],
    },
    save: async ({ photos, ...values }) => {
      const report = checked(incidentEndpoints.create, {
        ...values,
        ...(positionOf(values) ?? { lat: null, lng: null }),
        ...(values.kind !== 'accident' && NO_ACCIDENT),
        occurredAt: instantOf(values.occurredAt, begunAt, company.timeZone),
      });
      const id = await sendOrQueue('incident', report, photos, draft);
      if (id) goOnTo('Incident', { id });
      else if (draft) goBack();
      else goOnTo('Outbox');
    },
  });

  // A manager's report is about the car's driver, unless the car has several.
  const chosenId = form.values.vehicleId;
  const driverIds = useVehicle(manager ? chosenId : null).data?.driverIds;
  const soleDriver = driverIds?.length === 1 && driverIds[0] !== user.id ? driverIds[0] : undefined;
  const nameDriver = useEffectEvent(
    () => chosenId !== draft?.args.vehicleId && form.suggest({ driverId: soleDriver ?? null }),
  );
  useEffect(() => void nameDriver(), [chosenId, soleDriver]);

  const accident = form.values.kind === 'accident';
  return (
    <FormScreen title={titleOf(accident)} form={form} action="Send report" danger={accident}>
      {accident && emergency}
      <Section icon="warning" title="What happened">
        <ReportFields field={form.field} accident={accident} locationHint={describeGps(positionOf(form.values))} />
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
