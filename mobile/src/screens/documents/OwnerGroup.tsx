import { DOCUMENT_NAMES, documentEndpoints } from '@corporate-car/domain/documents';
import { MAX_PAGE_SIZE } from '@corporate-car/domain/endpoint';
import type { Standing } from '@corporate-car/domain/standings';
import { isReplaced } from '@corporate-car/domain/validity';
import { counted, sentenceCase } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Button } from '../../components/Button';
import { Heading } from '../../components/Card';
import { Grid } from '../../components/Layout';
import { RecordCard } from '../../components/RecordCard';
import { Pending } from '../../components/States';
import { StatusTag, Tag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import type { ParamsOf } from '../../navigation/routes';
import { DocumentCard, mayWrite } from './DocumentCard';

/** How many of an owner's types are in force, in the colour of its worst state. */
export function CoverTag({ standing: { cells, state } }: { standing: Standing }): ReactNode {
  if (cells.length === 0) return <Tag label="None on file" tone="neutral" />;
  return <StatusTag status={state} label={`${cells.filter((cell) => cell.inForce).length} of ${cells.length}`} />;
}

/** One vehicle's or driver's documents, with a card for each required type that is missing. */
export function OwnerGroup({
  ownerType,
  ownerId,
  standing,
}: ParamsOf<'OwnerDocuments'> & { standing?: Standing }): ReactNode {
  const account = useAccount();
  const reading = useRead(documentEndpoints.list, { ownerId, limit: MAX_PAGE_SIZE });
  const [withEarlier, setWithEarlier] = useState(false);
  const filed = reading.data?.items ?? [];
  const current = filed.filter((document) => !document.retired && !isReplaced(document, account.today));
  const earlier = filed.filter((document) => !current.includes(document));
  const missing = standing?.cells.filter((cell) => cell.state === 'missing') ?? [];
  return (
    <>
      <Heading
        icon={ownerType === 'vehicle' ? 'car' : 'person'}
        title={standing?.ownerName ?? filed[0]?.ownerName ?? sentenceCase(ownerType)}
        tag={standing && <CoverTag standing={standing} />}
      />
      {!reading.data && <Pending reading={reading} />}
      <Grid least={400}>
        {missing.map(({ type }) => {
          const writer = mayWrite(account, { ownerId, type });
          return (
            <RecordCard
              key={type}
              icon="help-circle"
              stripe="bad"
              title={DOCUMENT_NAMES[type]}
              tag={<StatusTag status="missing" />}
              lines={[['add-circle-outline', writer ? 'Add it' : 'Ask your manager for it']]}
              onPress={writer ? () => go('NewDocument', { ownerType, ownerId, type }) : undefined}
            />
          );
        })}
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
