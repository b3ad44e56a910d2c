import { formatDay } from '@corporate-car/domain/dates';
import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { IconButton } from '../Button';
import { Grid } from '../Layout';
import { DateInput, type DateInputProps } from './DateInput';
import { Field, useField, Well } from './Field';
import type { FieldProps } from './useForm';

export function DateField({ clearable, ...props }: FieldProps & { clearable?: boolean }): ReactNode {
  const { value, change, frame } = useField<string | null>(props, { describe: (day) => formatDay(day) });
  return (
    <Field {...frame} error={frame.error && (value ? frame.error : 'Choose a date.')}>
      <Well icon="calendar-outline" invalid={frame.error}>
        <DateInput mode="date" label={frame.label} value={value} onChange={change} />
        {clearable && value && (
          <IconButton label="Clear date" icon="close-circle-outline" onPress={() => change(null)} />
        )}
      </Well>
    </Field>
  );
}

/** Two inputs side by side, as for the ends of a period. */
export function DatePair({ inputs }: { inputs: DateInputProps[] }): ReactNode {
  return (
    <Grid least={140} most={2}>
      {inputs.map((input) => (
        <Field key={input.label} label={input.label}>
          <Well>
            <DateInput {...input} />
          </Well>
        </Field>
      ))}
    </Grid>
  );
}

function describeWallTime(wall: string): string | undefined {
  const [day, time] = wall.split('T');
  return day && time ? `${formatDay(day)}, ${time}` : undefined;
}

/** Holds a wall time in the company's zone, which the server turns into an instant. */
export function WallTimeField(props: FieldProps): ReactNode {
  const { value, change, frame } = useField<string | null>(props, { describe: describeWallTime });
  const { zoneNote } = useAccount();
  const [day, time] = value?.split('T') ?? [];
  const set = (...parts: (string | null | undefined)[]): void => change(parts.some(Boolean) ? parts.join('T') : null);
  return (
    <Field
      {...frame}
      label={frame.label + zoneNote}
      error={frame.error && (day && time ? frame.error : 'Choose a date and a time.')}
    >
      <Grid least={150} most={2}>
        <Well invalid={frame.error}>
          <DateInput
            mode="date"
            label={`${frame.label}: date`}
            value={day || null}
            onChange={(chosen) => set(chosen, time)}
          />
        </Well>
        <Well invalid={frame.error}>
          <DateInput
            mode="time"
            label={`${frame.label}: time`}
            value={time || null}
            onChange={(chosen) => set(day, chosen)}
          />
        </Well>
      </Grid>
    </Field>
  );
}
