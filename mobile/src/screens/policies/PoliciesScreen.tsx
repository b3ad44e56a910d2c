import { formatDay } from '@corporate-car/domain/dates';
import { POLICY_STATUSES, policyEndpoints, type Policy } from '@corporate-car/domain/policies';
import { sentenceCase } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { ALL, choicesOf, Filters } from '../../components/Chips';
import { TableScreen } from '../../components/TableScreen';
import { StatusTag, Tag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { go } from '../../navigation/go';

export function PolicyTag({ policy }: { policy: Policy }): ReactNode {
  if (useAccount().manager) return <StatusTag status={policy.status} />;
  return (
    policy.requiresAck &&
    (policy.ackedAt ? (
      <Tag label="Acknowledged" tone="good" icon="checkmark-circle" />
    ) : (
      <Tag label="Please read" tone="caution" icon="alert-circle" />
    ))
  );
}

export function PoliciesScreen(): ReactNode {
  const { manager, dayOf } = useAccount();
  const [status, setStatus] = useState<Policy['status']>();
  return (
    <TableScreen
      title="Policies"
      icon="book"
      pages={usePages(policyEndpoints.list, { status })}
      open={({ id }) => go('Policy', { id })}
      filtered={status}
      add={manager && { label: 'Write a policy', onPress: () => go('PolicyForm') }}
      header={manager && <Filters choices={[ALL, ...choicesOf(POLICY_STATUSES)]} value={status} onChange={setStatus} />}
      empty={{
        icon: 'book-outline',
        title: 'No policies yet',
        hint: 'The company’s rules, orders, instructions and reminders appear here.',
      }}
      columns={[
        { label: 'Title', text: ({ title }) => title, flex: 3 },
        { label: 'Kind', icon: 'pricetag-outline', text: ({ kind }) => sentenceCase(kind) },
        {
          label: 'Published',
          icon: 'calendar-outline',
          text: ({ publishedAt }) => publishedAt && formatDay(dayOf(publishedAt)),
        },
        { label: 'Status', tag: (policy) => <PolicyTag policy={policy} /> },
      ]}
    />
  );
}
