import { DOCUMENT_NAMES, DOCUMENT_TYPES, documentEndpoints } from '@corporate-car/domain/documents';
import { CONCERNS, overviewEndpoint, type Standing } from '@corporate-car/domain/standings';
import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { ALL, Filters, withCount } from '../../components/Chips';
import { SearchField } from '../../components/SearchField';
import type { EmptyProps } from '../../components/States';
import { TableScreen } from '../../components/TableScreen';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';
import { exportAction, importAction } from '../imports/actions';
import { ExpiryChart } from './ExpiryChart';
import { CoverTag } from './OwnerGroup';
import { CoverMarks, openOwner, StandingCard } from './StandingViews';

const openSettings = (): void => go('DocumentSettings');

const NO_OWNERS: EmptyProps = {
  icon: 'document-text-outline',
  title: 'Nothing to watch yet',
  hint: 'Add vehicles and drivers, and then their documents.',
  action: { label: 'Add vehicle', onPress: () => go('VehicleForm') },
};

const NO_REQUIREMENTS: EmptyProps = {
  icon: 'checkbox-outline',
  title: 'Nothing is required yet',
  hint: 'Choose the documents that each vehicle and driver must have. Those that are not on file will show here.',
  action: { label: 'Set required documents', onPress: openSettings },
};

export function FleetOverview(): ReactNode {
  const [{ concern, q }, setParams] = useParams('Documents');
  const pages = usePages(overviewEndpoint, { concern, q });
  const { counts, expiriesByMonth } = usePages(overviewEndpoint, {}).firstPage ?? {};
  const { requiredVehicleDocuments, requiredDriverDocuments } = useAccount().company;
  const noneCanBeMissing =
    concern === 'missing' && requiredVehicleDocuments.length + requiredDriverDocuments.length === 0;
  const concerns = CONCERNS.map((value) => ({
    value,
    label: withCount(value === 'gap' ? 'Gaps' : sentenceCase(value), counts?.[value]),
  }));
  return (
    <TableScreen
      title="Documents"
      icon="document-text"
      pages={pages}
      open={openOwner}
      filtered={!noneCanBeMissing && (q || concern)}
      add={{ label: 'Add document', onPress: () => go('NewDocument') }}
      actions={[
        importAction('documents'),
        exportAction('documents', documentEndpoints.export, undefined),
        { label: 'Settings', icon: 'options-outline', onPress: openSettings },
      ]}
      empty={noneCanBeMissing ? NO_REQUIREMENTS : NO_OWNERS}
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
          tag: ({ cells }: Standing) => <CoverMarks cells={cells.filter((cell) => cell.type === type)} />,
        })),
        { label: 'In force', tag: (standing) => <CoverTag standing={standing} />, least: 104, flex: 0.3 },
      ]}
    />
  );
}
