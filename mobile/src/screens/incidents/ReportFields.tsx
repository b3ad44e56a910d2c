import { toInstant, wallTime } from '@corporate-car/domain/dates';
import { INCIDENT_NAMES } from '@corporate-car/domain/incidents';
import type { ReactNode } from 'react';
import { refusal } from '../../api/failure';
import { choicesOf } from '../../components/Chips';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { WallTimeField } from '../../components/form/DateFields';
import { DriverField, VehicleField } from '../../components/form/RecordFields';
import { TextField } from '../../components/form/TextFields';
import type { Fields } from '../../components/form/useForm';
import { useAccount } from '../../hooks/useAccount';

export const REPORT_FIELDS = [
  'kind',
  'vehicleId',
  'driverId',
  'description',
  'injuries',
  'locationText',
  'otherParty',
] as const;

/** What a report that is no accident has in place of an accident's fields. */
export const NO_ACCIDENT = { injuries: false, otherParty: null };

/** The instant that the When field means. Left as it was, it keeps its seconds, and its hour when the clocks go back. */
export function instantOf(wall: string | null, original: string, timeZone: string): string {
  if (wall === wallTime(original, timeZone)) return original;
  const instant = wall && /^\d{4}-.+T./.test(wall) ? toInstant(wall, timeZone) : null;
  if (instant && instant.getTime() <= Date.now()) return instant.toISOString();
  const problem = instant ? 'Choose a time that has passed.' : 'This time does not exist. Choose another.';
  throw refusal(problem, { occurredAt: problem });
}

interface Props extends Fields<(typeof REPORT_FIELDS)[number] | 'occurredAt'> {
  accident: boolean;
  locationHint?: string;
}

export function ReportFields({ field, accident, locationHint }: Props): ReactNode {
  const { manager } = useAccount();
  return (
    <>
      <ChoiceField {...field('kind', 'Type')} choices={choicesOf(['technical', 'accident'], INCIDENT_NAMES)} />
      <VehicleField {...field('vehicleId', 'Vehicle')} />
      {manager && <DriverField {...field('driverId', 'Driver')} none="Me" hint="They see the report too." />}
      <TextField {...field('description', 'Description')} kind="long" />
      {accident && (
        <ChoiceField
          {...field('injuries', 'Injuries')}
          choices={[
            { value: false, label: 'No' },
            { value: true, label: 'Yes' },
          ]}
        />
      )}
      <TextField {...field('locationText', 'Location')} icon="location-outline" hint={locationHint} />
      <WallTimeField {...field('occurredAt', 'When')} />
      {accident && (
        <TextField
          {...field('otherParty', 'Other party (optional)')}
          kind="long"
          hint="Name, phone, plate and insurer."
        />
      )}
    </>
  );
}
