import { maintenancePlanEndpoints, type MaintenancePlan } from '@corporate-car/domain/maintenancePlans';
import { counted, kilometres } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { AddOrEdit } from '../../components/form/AddOrEdit';
import { ALREADY_SAVED } from '../../components/form/attempts';
import { DateField } from '../../components/form/DateFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { VehicleField } from '../../components/form/RecordFields';
import { NumberField, TextField } from '../../components/form/TextFields';
import { useForm, valuesOf } from '../../components/form/useForm';
import { Grid } from '../../components/Layout';
import { useAccount } from '../../hooks/useAccount';
import { useParams } from '../../navigation/go';

function describeBlankKm(day: string | null, plan: MaintenancePlan | undefined): string | undefined {
  if (!day) return undefined;
  const known = plan?.lastDoneOn === day && !plan.lastDoneKmGiven;
  return `Left blank, it is the last reading by that day${known ? `: ${kilometres(plan.lastDoneKm)}` : ''}.`;
}

function PlanForm({ plan }: { plan?: MaintenancePlan }): ReactNode {
  const [{ vehicleId }] = useParams('PlanForm');
  const { today } = useAccount();
  const form = useForm({
    record: plan,
    defaults: {
      ...valuesOf(plan, 'name', 'everyKm', 'everyMonths', 'lastDoneOn'),
      lastDoneKm: plan?.lastDoneKmGiven ? plan.lastDoneKm : null,
      vehicleIds: vehicleId ? [vehicleId] : [],
    },
    save: async (values, { send, changes }) => {
      const [first, second] = values.vehicleIds;
      if (plan) await send(maintenancePlanEndpoints.update, { ...changes, id: plan.id });
      else if (first && !second) await send(maintenancePlanEndpoints.create, { ...values, vehicleId: first });
      else {
        const { created, skipped } = await send(maintenancePlanEndpoints.apply, values);
        return finish(
          `Added to ${counted(created, 'vehicle')}${skipped > 0 ? `; ${skipped.toLocaleString()} already had it or left the fleet` : ''}`,
        );
      }
      finish('Plan saved');
    },
    amend: async ({ lastDoneOn }, { send, changes, id, answerTo }) => {
      if (!answerTo(maintenancePlanEndpoints.create)) throw ALREADY_SAVED;
      await send(maintenancePlanEndpoints.update, { ...changes, lastDoneOn: lastDoneOn ?? today, id });
      finish('Plan saved');
    },
    fixed: ['vehicleIds'],
  });
  const many = form.values.vehicleIds.length > 1;
  return (
    <FormScreen
      title={plan ? 'Edit plan' : 'Add plan'}
      form={form}
      progress={many ? { name: 'plans', doing: 'Adding to vehicles' } : undefined}
    >
      <Section icon="repeat" title="Interval" subtitle="By distance, by time, or whichever comes first.">
        {!plan && <VehicleField {...form.field('vehicleIds', 'Vehicles')} />}
        <TextField {...form.field('name', 'Name')} />
        <Grid least={240}>
          <NumberField {...form.field('everyKm', 'Every (km)')} />
          <NumberField {...form.field('everyMonths', 'Every (months)')} icon="calendar-outline" />
        </Grid>
      </Section>
      <Section
        icon="checkmark-done"
        title="Last done"
        subtitle={
          plan ? undefined : `Left blank, it counts from today and ${many ? 'each car’s' : 'the current'} odometer.`
        }
      >
        <DateField {...form.field('lastDoneOn', 'Last done on')} clearable={!plan} />
        {!many && (
          <NumberField
            {...form.field('lastDoneKm', 'Last done at (km)')}
            hint={describeBlankKm(form.values.lastDoneOn, plan)}
          />
        )}
      </Section>
    </FormScreen>
  );
}

export const PlanFormScreen = (): ReactNode => (
  <AddOrEdit title="Plan" endpoint={maintenancePlanEndpoints.get} form={(plan) => <PlanForm plan={plan} />} />
);
