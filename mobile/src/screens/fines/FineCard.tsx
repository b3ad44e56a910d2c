import { formatDay } from '@corporate-car/domain/dates';
import type { Fine } from '@corporate-car/domain/fines';
import type { ReactNode } from 'react';
import { RecordCard } from '../../components/RecordCard';
import { StatusTag } from '../../components/Tag';
import { useAccount, type AccountView } from '../../hooks/useAccount';

export const fineTag = ({ status, overdue }: Fine): ReactNode => (
  <StatusTag status={overdue && status === 'unpaid' ? 'overdue' : status} />
);

export function describeDiscount(
  { discountUntil, payableMinor, amountMinor, paidOn }: Fine,
  { money }: AccountView,
): string | null {
  if (!discountUntil) return null;
  if (payableMinor === amountMinor) return `Discount ended ${formatDay(discountUntil)}`;
  return paidOn
    ? `Reduced from ${money(amountMinor)}`
    : `Until ${formatDay(discountUntil)}, then ${money(amountMinor)}`;
}

export function FineCard({ fine, ...card }: { fine: Fine; onPress?: () => void; children?: ReactNode }): ReactNode {
  const account = useAccount();
  return (
    <RecordCard
      {...card}
      icon="receipt"
      title={account.money(fine.payableMinor)}
      tag={fineTag(fine)}
      lines={[
        [
          'pricetag-outline',
          describeDiscount(fine, account),
          fine.payableMinor < fine.amountMinor ? 'good' : undefined,
        ],
        ['alert-circle-outline', fine.violation],
        ['location-outline', [account.when(fine.issuedAt), fine.location].filter(Boolean).join(' · ')],
        ['car-outline', `${fine.plate} · ${fine.driverName ?? 'No driver'}`],
        [
          'calendar-outline',
          fine.paidOn ? `Paid ${formatDay(fine.paidOn)}` : `Due ${formatDay(fine.dueDate)}`,
          fine.overdue && !fine.paidOn ? 'bad' : undefined,
        ],
      ]}
    />
  );
}
