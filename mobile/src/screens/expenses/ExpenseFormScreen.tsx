import {
  EXPENSE_CATEGORIES,
  expenseEndpoints,
  type Expense,
  type ExpenseCategory,
} from '@corporate-car/domain/expenses';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { write } from '../../api/calls';
import { Section } from '../../components/Card';
import { choicesOf } from '../../components/Chips';
import { AddOrEdit } from '../../components/form/AddOrEdit';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { VehicleField } from '../../components/form/RecordFields';
import { MoneyField, NumberField, TextField } from '../../components/form/TextFields';
import { orBlank, useForm, valuesOf } from '../../components/form/useForm';
import { RemoveButton } from '../../components/RemoveButton';
import { useAccount } from '../../hooks/useAccount';
import { useParams } from '../../navigation/go';
import { PlansField } from '../maintenance/PlansField';

function ExpenseForm({ expense }: { expense?: Expense }): ReactNode {
  const [{ planId, ...params }] = useParams('ExpenseForm');
  const start = { date: useAccount().today, category: 'fuel' as ExpenseCategory, ...params, ...expense };
  const form = useForm({
    defaults: {
      ...valuesOf(start, 'vehicleId', 'date', 'category', 'amountMinor', 'note'),
      odometerKm: orBlank<number>(),
      planIds: planId ? [planId] : [],
    },
    save: async ({ odometerKm, planIds, ...values }, { send, changes }) => {
      await (expense
        ? send(expenseEndpoints.update, { ...changes, id: expense.id })
        : send(expenseEndpoints.create, { ...values, ...(values.category === 'service' && { odometerKm, planIds }) }));
      finish('Expense saved');
    },
  });
  const { vehicleId, category } = form.values;
  const forgetPlans = useEffectEvent(() => vehicleId !== start.vehicleId && form.prefill({ planIds: [] }));
  useEffect(() => void forgetPlans(), [vehicleId]);

  return (
    <FormScreen
      title={expense ? 'Edit expense' : params.category ? 'Log a past service' : 'Add expense'}
      form={form}
      after={
        expense && (
          <RemoveButton
            label="Delete expense"
            warning="It leaves the totals for good."
            remove={() => write(expenseEndpoints.remove, expense)}
          />
        )
      }
    >
      <Section icon="cash" title={expense?.plate ?? 'Expense'}>
        {!expense && <VehicleField {...form.field('vehicleId', 'Vehicle')} />}
        <ChoiceField {...form.field('category', 'Category')} choices={choicesOf(EXPENSE_CATEGORIES)} />
        <MoneyField {...form.field('amountMinor', 'Amount')} />
        <DateField {...form.field('date', 'Date')} />
        <TextField {...form.field('note', 'Note (optional)')} />
      </Section>
      {!expense && category === 'service' && (
        <Section icon="construct" title="Service">
          <NumberField {...form.field('odometerKm', 'Odometer (km, optional)')} />
          <PlansField {...form.field('planIds', 'Maintenance that this completes')} vehicleId={vehicleId} />
        </Section>
      )}
    </FormScreen>
  );
}

export const ExpenseFormScreen = (): ReactNode => (
  <AddOrEdit title="Expense" endpoint={expenseEndpoints.get} form={(expense) => <ExpenseForm expense={expense} />} />
);
