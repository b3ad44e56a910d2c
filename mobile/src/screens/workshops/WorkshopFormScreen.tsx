import { sentenceCase } from '@corporate-car/domain/words';
import { USUAL_HOURS, workshopEndpoints, type Workshop } from '@corporate-car/domain/workshops';
import type { ReactNode } from 'react';
import { write } from '../../api/calls';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { AddOrEdit } from '../../components/form/AddOrEdit';
import type { Saving, Send } from '../../components/form/attempts';
import { toggled } from '../../components/form/ChoiceFields';
import { DatePair } from '../../components/form/DateFields';
import { Field, useField } from '../../components/form/Field';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useForm, valuesOf, type FieldProps } from '../../components/form/useForm';
import { Column, Row } from '../../components/Layout';
import { RemoveButton } from '../../components/RemoveButton';
import { describeHours, toShifts, toSpans, WEEKDAYS, type Shift } from './hours';

function HoursField(props: FieldProps): ReactNode {
  const {
    value: shifts,
    change,
    frame,
  } = useField<Shift[]>(props, { describe: (held) => describeHours(toSpans(held)) });
  const edit = (at: number, changes: Partial<Shift>): void =>
    change(shifts.map((shift, index) => (index === at ? { ...shift, ...changes } : shift)));
  return (
    <Field {...frame}>
      {shifts.map(({ weekdays, ...times }, at) => (
        <Column key={at} gap={6}>
          <Row wrap style={{ rowGap: 0 }}>
            {WEEKDAYS.map((name, index) => (
              <Chip
                key={name}
                role="checkbox"
                label={name}
                on={weekdays.includes(index + 1)}
                onPress={() => edit(at, { weekdays: toggled(weekdays, index + 1) })}
              />
            ))}
          </Row>
          <DatePair
            inputs={(['opens', 'closes'] as const).map((end) => ({
              mode: 'time',
              label: sentenceCase(end),
              value: times[end].replace('24:00', '00:00') || null,
              onChange: (time) => edit(at, { [end]: time ?? '' }),
            }))}
          />
        </Column>
      ))}
      <Button
        label="Add other hours"
        icon="add"
        look="plain"
        small
        onPress={() => change([...shifts, { weekdays: [], opens: '09:00', closes: '13:00' }])}
      />
    </Field>
  );
}

type Values = { [Name in 'name' | 'address' | 'phone' | 'capacity']: Workshop[Name] | null } & {
  openingHours: Shift[];
};

const create = async (values: Values, send: Send): Promise<void> =>
  finish(
    'Workshop saved',
    await send(workshopEndpoints.create, { ...values, openingHours: toSpans(values.openingHours) }),
  );

async function update(id: string, { send, changes }: Saving<Values>): Promise<void> {
  const openingHours = changes.openingHours && toSpans(changes.openingHours);
  finish('Workshop saved', await send(workshopEndpoints.update, { ...changes, openingHours, id }));
}

function WorkshopForm({ workshop }: { workshop?: Workshop }): ReactNode {
  const form = useForm<Values>({
    record: workshop,
    defaults: {
      ...valuesOf(workshop, 'name', 'address', 'phone', 'capacity'),
      openingHours: toShifts(workshop?.openingHours ?? USUAL_HOURS),
    },
    save: (values, saving) => (workshop ? update(workshop.id, saving) : create(values, saving.send)),
    amend: (_values, amending) => update(amending.id, amending),
  });
  return (
    <FormScreen
      title={workshop ? 'Edit workshop' : 'Add workshop'}
      form={form}
      after={
        workshop && (
          <RemoveButton
            label="Delete workshop"
            warning="Past visits keep its name."
            remove={() => write(workshopEndpoints.remove, workshop)}
          />
        )
      }
    >
      <Section icon="storefront" title="Workshop">
        <TextField {...form.field('name', 'Name')} icon="storefront-outline" />
        <TextField {...form.field('address', 'Address (optional)')} icon="location-outline" />
        <TextField {...form.field('phone', 'Phone (optional)')} kind="phone" />
      </Section>
      <Section icon="time" title="Booking">
        <NumberField
          {...form.field('capacity', 'Cars at once (optional)')}
          icon="car-outline"
          hint="How many of your cars it takes at the same time."
        />
        <HoursField {...form.field('openingHours', 'Opening hours')} hint="To close at midnight, enter 00:00." />
      </Section>
    </FormScreen>
  );
}

export const WorkshopFormScreen = (): ReactNode => (
  <AddOrEdit
    title="Workshop"
    endpoint={workshopEndpoints.get}
    form={(workshop) => <WorkshopForm workshop={workshop} />}
  />
);
