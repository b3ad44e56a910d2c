import { formatDay } from '@corporate-car/domain/dates';
import { FINE_STATUSES, fineEndpoints, fineOn, type Fine } from '@corporate-car/domain/fines';
import { useMemo, type ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { ALL, choicesOf, Filters } from '../../components/Chips';
import { TableScreen } from '../../components/TableScreen';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';
import { importAction } from '../imports/actions';
import { describeDiscount, FineCard, fineTag } from './FineCard';

const open = ({ id }: Fine): void => go('Fine', { id });

export function FinesScreen(): ReactNode {
  const [{ status }, setParams] = useParams('Fines');
  const account = useAccount();
  const pages = usePages(fineEndpoints.list, { status });
  const fines = useMemo(() => pages.data?.map((fine) => fineOn(fine, account.today)), [pages.data, account.today]);
  return (
    <TableScreen
      title="Fines"
      icon="receipt"
      pages={{ ...pages, data: fines }}
      open={open}
      filtered={status}
      actions={[account.manager && importAction('fines')]}
      add={account.manager && { label: 'Add fine', onPress: () => go('FineForm') }}
      header={
        <Filters
          choices={[ALL, ...choicesOf(FINE_STATUSES)]}
          value={status}
          onChange={(chosen) => setParams({ status: chosen })}
        />
      }
      empty={{
        icon: 'receipt-outline',
        title: 'No fines',
        hint: account.manager
          ? 'Add one by hand, or import them from a CSV file.'
          : 'You will be told if one comes in.',
      }}
      card={(fine) => <FineCard fine={fine} onPress={() => open(fine)} />}
      columns={[
        { label: 'Amount', text: (fine) => account.money(fine.payableMinor), flex: 0.7 },
        { label: 'Violation', text: ({ violation, location }) => `${violation}\n${location}`, flex: 1.6 },
        { label: 'Vehicle', text: ({ plate, driverName }) => `${plate}\n${driverName ?? 'No driver'}`, flex: 1.2 },
        {
          label: 'Dates',
          text: (fine) => `${formatDay(account.dayOf(fine.issuedAt))}\nDue ${formatDay(fine.dueDate)}`,
          flex: 1.1,
        },
        { label: 'Discount', text: (fine) => describeDiscount(fine, account), flex: 1.2, under: 'Amount' },
        { label: 'Status', tag: fineTag, flex: 1.4 },
      ]}
    />
  );
}
