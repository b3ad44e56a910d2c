import { addDays, addMonths, formatDay } from '@corporate-car/domain/dates';
import type { ResultOf } from '@corporate-car/domain/endpoint';
import { EXPENSE_CATEGORIES, expenseEndpoints, type Expense, type ExpenseFilter } from '@corporate-car/domain/expenses';
import { sentenceCase } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { Bar } from '../../components/Bar';
import { Card } from '../../components/Card';
import { choicesOf, Filters } from '../../components/Chips';
import { Facts } from '../../components/Facts';
import { DatePair } from '../../components/form/DateFields';
import { VehiclePicker } from '../../components/form/RecordFields';
import { Column, Row, Split } from '../../components/Layout';
import { TableScreen } from '../../components/TableScreen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';
import { exportAction } from '../imports/actions';

type Period = Pick<ExpenseFilter, 'from' | 'to'>;

function Totals({ totalMinor, byCategory }: ResultOf<typeof expenseEndpoints.list>): ReactNode {
  const { money } = useAccount();
  return (
    <Card>
      <Row wrap spread>
        <Text type="overline" muted>
          Total
        </Text>
        <Text type="title" testID="total">
          {money(totalMinor)}
        </Text>
      </Row>
      {EXPENSE_CATEGORIES.filter((category) => byCategory[category] > 0).map((category) => (
        <Column key={category} gap={2}>
          <Facts facts={{ [sentenceCase(category)]: money(byCategory[category]) }} />
          <Bar share={byCategory[category] / totalMinor} label={`Share of ${category}`} />
        </Column>
      ))}
    </Card>
  );
}

function PeriodFilter({ period, onChange }: { period: Period; onChange: (period: Period) => void }): ReactNode {
  const { today } = useAccount();
  const span = (from: string, months: number): Period => ({ from, to: addDays(addMonths(from, months), -1) });
  const newYear = `${today.slice(0, 4)}-01-01`;
  const presets: Record<string, Period> = {
    'All time': {},
    'This month': span(`${today.slice(0, 7)}-01`, 1),
    'This year': span(newYear, 12),
    'Last year': span(addMonths(newYear, -12), 12),
    'Choose dates': period,
  };
  const [chosen, setChosen] = useState('All time');
  function choose(name: string): void {
    setChosen(name);
    onChange(presets[name] ?? {});
  }
  return (
    <>
      <Filters label="Period" choices={choicesOf(Object.keys(presets))} value={chosen} onChange={choose} />
      {chosen === 'Choose dates' && (
        <DatePair
          inputs={(['from', 'to'] as const).map((end) => ({
            mode: 'date',
            label: sentenceCase(end),
            value: period[end] ?? null,
            onChange: (day) => onChange({ ...period, [end]: day ?? undefined }),
          }))}
        />
      )}
    </>
  );
}

export function HistoryScreen(): ReactNode {
  const [{ vehicleId }, setParams] = useParams('History');
  const { manager, money } = useAccount();
  const [period, setPeriod] = useState<Period>({});
  const filter = { vehicleId, ...period };
  const pages = usePages(expenseEndpoints.list, filter);

  function open({ id, sourceId, category, ...expense }: Expense): void {
    if (sourceId) go(category === 'fine' ? 'Fine' : 'Request', { id: sourceId });
    else if (manager) go('ExpenseForm', { id });
    else go('Vehicle', { id: expense.vehicleId });
  }

  return (
    <TableScreen
      title="History and expenses"
      icon="cash"
      pages={pages}
      open={open}
      filtered={period.from ?? period.to}
      actions={[exportAction('expenses', expenseEndpoints.export, filter)]}
      add={manager && { label: 'Add expense', onPress: () => go('ExpenseForm', { vehicleId }) }}
      empty={{
        icon: 'bar-chart-outline',
        title: 'No costs yet',
        hint: 'Finished visits and paid fines are added here by themselves.',
      }}
      header={
        <Split side={pages.firstPage && <Totals {...pages.firstPage} />}>
          <VehiclePicker
            none="All vehicles"
            field={{
              value: vehicleId ?? null,
              change: (id) => setParams({ vehicleId: id?.toString() }),
              focusRef: null,
              frame: { label: 'Vehicle' },
            }}
          />
          <PeriodFilter period={period} onChange={setPeriod} />
        </Split>
      }
      columns={[
        { label: 'Amount', text: ({ amountMinor }) => money(amountMinor) },
        { label: 'Note', icon: 'chatbox-outline', text: ({ note }) => note, flex: 3 },
        { label: 'Date', icon: 'calendar-outline', text: ({ date }) => formatDay(date) },
        { label: 'Vehicle', icon: 'car-outline', text: ({ plate }) => plate },
        { label: 'Category', tag: ({ category }) => <Tag label={sentenceCase(category)} tone="brand" /> },
      ]}
    />
  );
}
