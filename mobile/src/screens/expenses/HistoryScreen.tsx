import { formatDay } from '@corporate-car/domain/dates';
import type { ResultOf } from '@corporate-car/domain/endpoint';
import { EXPENSE_CATEGORIES, expenseEndpoints, type Expense } from '@corporate-car/domain/expenses';
import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { Bar } from '../../components/Bar';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { VehiclePicker } from '../../components/form/RecordFields';
import { Column, Row, Split } from '../../components/Layout';
import { TableScreen } from '../../components/TableScreen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';
import { exportAction } from '../imports/actions';
import { PeriodFilter } from './PeriodFilter';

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

export function HistoryScreen(): ReactNode {
  const [{ vehicleId, from, to }, setParams] = useParams('History');
  const { manager, money } = useAccount();
  const filter = { vehicleId, from, to };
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
      filtered={from ?? to}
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
            evenArchived
            field={{
              value: vehicleId ?? null,
              change: (id) => setParams({ vehicleId: id?.toString() }),
              focusRef: null,
              frame: { label: 'Vehicle' },
            }}
          />
          <PeriodFilter period={{ from, to }} onChange={setParams} />
        </Split>
      }
      columns={[
        { label: 'Amount', text: ({ amountMinor }) => money(amountMinor) },
        { label: 'Note', least: 180, icon: 'chatbox-outline', text: ({ note }) => note, flex: 3 },
        { label: 'Date', icon: 'calendar-outline', text: ({ date }) => formatDay(date) },
        { label: 'Vehicle', under: 'Date', icon: 'car-outline', text: ({ plate }) => plate },
        { label: 'Category', tag: ({ category }) => <Tag label={sentenceCase(category)} tone="brand" /> },
      ]}
    />
  );
}
