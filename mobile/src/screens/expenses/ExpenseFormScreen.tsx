import {
  EXPENSE_CATEGORIES,
  expenseEndpoints,
  type ExpenseCategory,
  type ExpenseDetail,
} from '@corporate-car/domain/expenses';
import { kilometres } from '@corporate-car/domain/words';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { write } from '../../api/calls';
import { Section } from '../../components/Card';
import { choicesOf } from '../../components/Chips';
import type { Question } from '../../components/Dialog';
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
import { readingRemark, withRemark } from '../maintenance/unusualReading';
import { useUnknownKmQuestion } from './unknownKm';

interface Service {
  category: ExpenseCategory | null;
  odometerKm: number | null;
  planIds: string[];
}

/** Only a service shows a reading and plans, so they come and go with that category. */
function withService<Given extends Partial<Service>>(given: Given, { category, odometerKm, planIds }: Service): Given {
  if (!given.category) return given;
  return { ...given, ...(category === 'service' ? { odometerKm, planIds } : { odometerKm: null, planIds: [] }) };
}

const describeRemoval = ({ reading, planIds }: ExpenseDetail): string =>
  [
    'It leaves the totals for good.',
    reading && `Its reading of ${kilometres(reading.km)} goes with it.`,
    planIds.length > 0 && 'The maintenance that it completed counts from the service before.',
  ]
    .filter(Boolean)
    .join(' ');

const finishWith = ({ reading }: ExpenseDetail): void => finish(withRemark('Expense saved', reading?.status));

function ExpenseForm({ expense }: { expense?: ExpenseDetail }): ReactNode {
  const [{ planId, ...params }] = useParams('ExpenseForm');
  const start = { date: useAccount().today, category: 'fuel' as ExpenseCategory, ...params, ...expense };
  const planIds = expense?.planIds ?? (planId ? [planId] : []);
  const form = useForm({
    defaults: {
      ...valuesOf(start, 'vehicleId', 'date', 'category', 'amountMinor', 'note'),
      odometerKm: orBlank(expense?.reading?.km),
      planIds,
    },
    ask: ({ category }): Question | undefined => (category === 'service' ? unknownKm : undefined),
    save: async (values, { send, changes }) =>
      finishWith(
        await (expense
          ? send(expenseEndpoints.update, { ...withService(changes, values), id: expense.id })
          : send(expenseEndpoints.create, withService(values, values))),
      ),
    amend: async (values, { send, changes, id }) =>
      finishWith(await send(expenseEndpoints.update, { ...withService(changes, values), id })),
  });
  const { vehicleId, category, odometerKm } = form.values;
  const unknownKm = useUnknownKmQuestion(form.values);
  const keepOwnPlans = useEffectEvent(() =>
    form.set({ planIds: vehicleId === (start.vehicleId ?? null) ? planIds : [] }),
  );
  useEffect(() => void keepOwnPlans(), [vehicleId]);

  return (
    <FormScreen
      title={expense ? 'Edit expense' : params.category ? 'Log a past service' : 'Add expense'}
      form={form}
      after={
        expense && (
          <RemoveButton
            label="Delete expense"
            warning={describeRemoval(expense)}
            remove={() => write(expenseEndpoints.remove, expense)}
          />
        )
      }
    >
      <Section icon="cash" title="Expense">
        <VehicleField {...form.field('vehicleId', 'Vehicle')} evenArchived />
        <ChoiceField {...form.field('category', 'Category')} choices={choicesOf(EXPENSE_CATEGORIES)} />
        <MoneyField {...form.field('amountMinor', 'Amount')} />
        <DateField {...form.field('date', 'Date')} />
        <TextField {...form.field('note', 'Note (optional)')} />
      </Section>
      {category === 'service' && (
        <Section icon="construct" title="Service">
          <NumberField
            {...form.field('odometerKm', 'Odometer (km, optional)')}
            hint={odometerKm === expense?.reading?.km ? readingRemark(expense.reading.status) : undefined}
          />
          <PlansField {...form.field('planIds', 'Maintenance that this completes')} vehicleId={vehicleId} />
        </Section>
      )}
    </FormScreen>
  );
}

export const ExpenseFormScreen = (): ReactNode => (
  <AddOrEdit title="Expense" endpoint={expenseEndpoints.get} form={(expense) => <ExpenseForm expense={expense} />} />
);
