import { DOCUMENT_NAMES, documentEndpoints, type DocumentType } from '@corporate-car/domain/documents';
import { MAX_PAGE_SIZE } from '@corporate-car/domain/endpoint';
import type { Standing } from '@corporate-car/domain/standings';
import { isReplaced } from '@corporate-car/domain/validity';
import { counted, sentenceCase } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Button } from '../../components/Button';
import { Heading } from '../../components/Card';
import { Grid } from '../../components/Layout';
import { RecordCard, type Line } from '../../components/RecordCard';
import { Pending } from '../../components/States';
import { StatusTag, Tag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import type { ParamsOf } from '../../navigation/routes';
import { DocumentCard, firstTypeFor, mayWrite } from './DocumentCard';

/** How many of an owner's documents are in force, in the colour of its worst state. */
export function CoverTag({ standing: { cells, state } }: { standing: Standing }): ReactNode {
  if (cells.length === 0) return <Tag label="None on file" tone="neutral" />;
  return <StatusTag status={state} label={`${cells.filter((cell) => cell.inForce).length} of ${cells.length}`} />;
}

interface Props extends ParamsOf<'OwnerDocuments'> {
  standing?: Standing;
  /** Goes above the documents, once they are there. */
  children?: ReactNode;
}

/** One vehicle's or driver's documents, with a card for each required type that is missing. */
export function OwnerGroup({ ownerType, ownerId, standing, children }: Props): ReactNode {
  const account = useAccount();
  const reading = useRead(documentEndpoints.list, { ownerId, limit: MAX_PAGE_SIZE });
  const [withEarlier, setWithEarlier] = useState(false);
  const filed = reading.data?.items ?? [];
  const current = filed.filter((document) => !document.retired && !isReplaced(document, account.today));
  const earlier = filed.filter((document) => !current.includes(document));
  const missing = standing?.cells.filter((cell) => cell.state === 'missing') ?? [];
  const adding = (type: DocumentType): { lines: Line[]; onPress?: () => void } =>
    mayWrite(account, { ownerId, type })
      ? { lines: [['add-circle-outline', 'Add it']], onPress: () => go('NewDocument', { ownerType, ownerId, type }) }
      : { lines: [['chatbubble-outline', 'Ask your manager for it']] };
  const usual = firstTypeFor(ownerType);
  return (
    <>
      <Heading
        icon={ownerType === 'vehicle' ? 'car' : 'person'}
        title={standing?.ownerName ?? filed[0]?.ownerName ?? sentenceCase(ownerType)}
        tag={standing && <CoverTag standing={standing} />}
      />
      {reading.data ? children : <Pending reading={reading} />}
      <Grid least={400}>
        {missing.map(({ type }) => (
          <RecordCard
            key={type}
            icon="help-circle"
            stripe="bad"
            title={DOCUMENT_NAMES[type]}
            tag={<StatusTag status="missing" />}
            {...adding(type)}
          />
        ))}
        {reading.data && standing && current.length + missing.length === 0 && (
          <RecordCard
            icon="document-text"
            stripe="neutral"
            title={`No ${DOCUMENT_NAMES[usual].toLowerCase()} yet`}
            {...adding(usual)}
          />
        )}
        {[...current, ...(withEarlier ? earlier : [])].map((document) => (
          <DocumentCard key={document.id} document={document} />
        ))}
      </Grid>
      {earlier.length > 0 && !withEarlier && (
        <Button
          label={`Show ${counted(earlier.length, 'earlier record')}`}
          look="plain"
          small
          onPress={() => setWithEarlier(true)}
        />
      )}
    </>
  );
}
