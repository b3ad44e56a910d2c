import { formatDay } from '@corporate-car/domain/dates';
import { DOCUMENT_NAMES, DOCUMENT_TYPES, documentEndpoints } from '@corporate-car/domain/documents';
import { CONCERNS, overviewEndpoint, type CoverCell, type Standing } from '@corporate-car/domain/standings';
import { describeExpiry, describeGap } from '@corporate-car/domain/validity';
import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { ALL, Filters, withCount } from '../../components/Chips';
import { Column } from '../../components/Layout';
import { RecordCard, type Line } from '../../components/RecordCard';
import { SearchField } from '../../components/SearchField';
import { TableScreen } from '../../components/TableScreen';
import { StatusTag, toneOf } from '../../components/Tag';
import { Hint } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';
import { exportAction, importAction } from '../imports/actions';
import { ExpiryChart } from './ExpiryChart';
import { CoverTag } from './OwnerGroup';

const open = ({ ownerType, ownerId }: Standing): void => go('OwnerDocuments', { ownerType, ownerId });

function lineOf({ type, state, gap, expiresOn }: CoverCell, today: string): Line {
  const words =
    state === 'missing'
      ? 'missing'
      : state === 'gap' && gap
        ? describeGap(gap)
        : expiresOn && describeExpiry(expiresOn, today);
  return ['alert-circle-outline', `${DOCUMENT_NAMES[type]}: ${words}`, toneOf(state)];
}

function StandingCard({ standing }: { standing: Standing }): ReactNode {
  const { today } = useAccount();
  const worries = standing.cells.filter((cell) => cell.state !== 'valid').map((cell) => lineOf(cell, today));
  const [until] = standing.cells.flatMap((cell) => cell.expiresOn ?? []).sort();
  return (
    <RecordCard
      icon={standing.ownerType === 'vehicle' ? 'car-sport' : 'person'}
      gradient="teal"
      title={standing.ownerName}
      tag={<CoverTag standing={standing} />}
      onPress={() => open(standing)}
      lines={worries.length > 0 ? worries : [['checkmark-circle-outline', until && `Valid until ${formatDay(until)}`]]}
    />
  );
}

function CoverMark({ cell: { state, expiresOn, gap } }: { cell: CoverCell }): ReactNode {
  return (
    <Column gap={2} style={{ alignItems: 'flex-start', flexShrink: 1 }}>
      <StatusTag status={state} />
      <Hint>
        {state === 'gap' && gap ? describeGap(gap) : state !== 'missing' && expiresOn && formatDay(expiresOn)}
      </Hint>
    </Column>
  );
}

export function FleetOverview(): ReactNode {
  const [{ concern, q }, setParams] = useParams('Documents');
  const pages = usePages(overviewEndpoint, { concern, q });
  const { counts, expiriesByMonth } = usePages(overviewEndpoint, {}).firstPage ?? {};
  const concerns = CONCERNS.map((value) => ({
    value,
    label: withCount(value === 'gap' ? 'Gaps' : sentenceCase(value), counts?.[value]),
  }));
  return (
    <TableScreen
      title="Documents"
      icon="document-text"
      pages={pages}
      open={open}
      filtered={q || concern}
      add={{ label: 'Add document', onPress: () => go('NewDocument') }}
      actions={[importAction('documents'), exportAction('documents', documentEndpoints.export, undefined)]}
      empty={{
        icon: 'document-text-outline',
        title: 'Nothing to watch yet',
        hint: 'Add vehicles and drivers, and then their documents.',
        action: { label: 'Add vehicle', onPress: () => go('VehicleForm') },
      }}
      header={
        <>
          {expiriesByMonth && <ExpiryChart months={expiriesByMonth} anyExpired={Boolean(counts?.expired)} />}
          <SearchField label="Search by plate or driver" value={q} onSearch={(text) => setParams({ q: text })} />
          <Filters choices={[ALL, ...concerns]} value={concern} onChange={(chosen) => setParams({ concern: chosen })} />
        </>
      }
      card={(standing) => <StandingCard standing={standing} />}
      columns={[
        { label: 'Vehicle or driver', text: ({ ownerName }) => ownerName, flex: 1.3 },
        ...DOCUMENT_TYPES.map((type) => ({
          label: DOCUMENT_NAMES[type],
          least: 112,
          tag: ({ cells }: Standing) => cells.map((cell) => cell.type === type && <CoverMark key={type} cell={cell} />),
        })),
        { label: 'In force', tag: (standing) => <CoverTag standing={standing} />, least: 104, flex: 0.3 },
      ]}
    />
  );
}
