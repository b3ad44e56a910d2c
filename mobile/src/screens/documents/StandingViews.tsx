import { formatDay } from '@corporate-car/domain/dates';
import { documentName } from '@corporate-car/domain/documents';
import {
  CONCERNS,
  type Concern,
  type CoverCell,
  type CoverState,
  type Standing,
} from '@corporate-car/domain/standings';
import { describeExpiry, describeGap } from '@corporate-car/domain/validity';
import type { ReactNode } from 'react';
import { Column } from '../../components/Layout';
import { RecordCard, type Line } from '../../components/RecordCard';
import { StatusTag, toneOf } from '../../components/Tag';
import { Hint, Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import { CoverTag } from './OwnerGroup';

export const openOwner = ({ ownerType, ownerId }: Standing): void => go('OwnerDocuments', { ownerType, ownerId });

function lineOf(cell: CoverCell, concern: Concern, today: string): Line {
  const { gap, expiresOn } = cell;
  const expiry = expiresOn && describeExpiry(expiresOn, today);
  const words = { missing: 'missing', gap: gap && describeGap(gap), expired: expiry, expiring: expiry }[concern];
  return ['alert-circle-outline', `${documentName(cell)}: ${words}`, toneOf(concern)];
}

/** One line for each thing that the counters count, and one for all that is in order. */
export function StandingCard({ standing }: { standing: Standing }): ReactNode {
  const { today } = useAccount();
  const worries = CONCERNS.flatMap((concern) =>
    standing.cells.filter((cell) => cell.concerns.includes(concern)).map((cell) => lineOf(cell, concern, today)),
  );
  const valid = standing.cells.filter((cell) => cell.state === 'valid');
  const [until] = valid.flatMap((cell) => cell.expiresOn ?? []).sort();
  const inOrder = `${until ? `Valid until ${formatDay(until)}` : 'Valid'}: ${valid.map(documentName).join(', ')}`;
  return (
    <RecordCard
      icon={standing.ownerType === 'vehicle' ? 'car-sport' : 'person'}
      gradient="teal"
      title={standing.ownerName}
      tag={<CoverTag standing={standing} />}
      onPress={() => openOwner(standing)}
      lines={[...worries, ['checkmark-circle-outline', valid.length > 0 && inOrder]]}
    />
  );
}

function CoverMark({ cell }: { cell: CoverCell }): ReactNode {
  const { title, expiresOn, gap } = cell;
  const states: CoverState[] = cell.state === 'valid' ? ['valid'] : cell.concerns;
  const detail = (state: CoverState): string | null | false =>
    state === 'gap' ? gap && describeGap(gap) : state !== 'missing' && expiresOn && formatDay(expiresOn);
  return (
    <Column gap={2}>
      {title && (
        <Text type="tag" numberOfLines={2}>
          {title}
        </Text>
      )}
      {states.map((state) => (
        <Column key={state} gap={2} style={{ alignItems: 'flex-start' }}>
          <StatusTag status={state} />
          <Hint>{detail(state)}</Hint>
        </Column>
      ))}
    </Column>
  );
}

/** An owner's documents of one type, in a table. */
export const CoverMarks = ({ cells }: { cells: CoverCell[] }): ReactNode => (
  <Column gap={8} grow>
    {cells.map((cell) => (
      <CoverMark key={cell.documentId ?? cell.type} cell={cell} />
    ))}
  </Column>
);
