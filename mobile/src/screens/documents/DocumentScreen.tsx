import { formatDay } from '@corporate-car/domain/dates';
import { documentEndpoints, documentName, type DocumentDetail } from '@corporate-car/domain/documents';
import type { ReactNode } from 'react';
import { write } from '../../api/calls';
import { useRead } from '../../api/reading';
import { Button, SmallButton } from '../../components/Button';
import { Heading, Section } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { editAction } from '../../components/form/AddOrEdit';
import { Column, Row } from '../../components/Layout';
import { Attachment } from '../../components/media/Attachments';
import { RemoveButton } from '../../components/RemoveButton';
import { PendingScreen, Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Hint, Text } from '../../components/Text';
import { showDone } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { useSeen } from '../../hooks/useSeen';
import { go, useParams } from '../../navigation/go';
import { DocumentCard, mayWrite } from './DocumentCard';

async function toggleRetired({ id, version, retired, predecessorId }: DocumentDetail): Promise<void> {
  const saved = await write(documentEndpoints.update, { id, version, retired: !retired });
  if (!saved.retired) showDone('Brought back');
  else
    showDone(
      predecessorId && !saved.predecessorId ? 'Called off. The term before it is watched again.' : 'No longer watched',
    );
}

function Actions({ document }: { document: DocumentDetail }): ReactNode {
  const account = useAccount();
  const { id, retired, successorId, inspectionId } = document;
  const writer = mayWrite(account, document);
  const needsInspection =
    document.type === 'diagnostic_card' &&
    document.ownerType === 'vehicle' &&
    document.watched &&
    !successorId &&
    document.status !== 'valid';
  return (
    <>
      {successorId ? (
        <Button label="Open the renewal" look="outline" onPress={() => go('Document', { id: successorId })} />
      ) : (
        writer &&
        !retired && (
          <Button label="Renew" icon="refresh-outline" onPress={() => go('DocumentStep', { id, step: 'renew' })} />
        )
      )}
      {inspectionId ? (
        <Button label="See the inspection" look="outline" onPress={() => go('Request', { id: inspectionId })} />
      ) : (
        needsInspection && (
          <Button
            label="Book inspection"
            look="outline"
            onPress={() =>
              go('NewRequest', {
                vehicleId: document.ownerId,
                documentId: id,
                text: 'Inspection for a new diagnostic card',
              })
            }
          />
        )
      )}
      {writer && (
        <Row wrap>
          {(!successorId || retired) && (
            <SmallButton label={retired ? 'Bring back' : 'No longer needed'} onPress={() => toggleRetired(document)} />
          )}
          <RemoveButton
            label="Delete document"
            warning={`It goes for good, with its scan.${document.predecessorId && !successorId ? ' The one that it renewed counts again.' : ''}`}
            remove={() => write(documentEndpoints.remove, { id })}
          />
        </Row>
      )}
    </>
  );
}

export function DocumentScreen(): ReactNode {
  const [{ id }] = useParams('Document');
  const account = useAccount();
  const reading = useRead(documentEndpoints.get, { id });
  useSeen(`/documents/${id}`);
  const document = reading.data;
  if (!document) return <PendingScreen title="Document" reading={reading} />;
  const { reminders, history, scanPath } = document;

  return (
    <Screen
      title={documentName(document)}
      reload={reading.reload}
      actions={[mayWrite(account, document) && editAction(() => go('DocumentStep', { id, step: 'edit' }))]}
    >
      <DocumentCard document={document} whole>
        <Facts facts={{ Issued: document.issuedOn !== document.validFrom && formatDay(document.issuedOn) }} />
        {scanPath && <Attachment file={scanPath} label="Scan" large />}
      </DocumentCard>
      <Actions document={document} />
      {account.manager && document.expiresOn && (
        <Section
          icon="notifications"
          title="Reminders"
          subtitle={
            reminders.length === 0
              ? 'None yet. They go out 30 and 7 days before the expiry, and on the day.'
              : undefined
          }
        >
          {reminders.map(({ name, sentAt, seenAt }, index) => (
            <Row key={index} wrap spread>
              <Column gap={0} style={{ flexShrink: 1 }}>
                <Text type="label">{name}</Text>
                <Hint>{`Told ${account.when(sentAt)}`}</Hint>
              </Column>
              <Tag
                label={seenAt ? 'Seen' : 'Not seen'}
                tone={seenAt ? 'good' : 'neutral'}
                icon={seenAt ? 'eye' : 'eye-off'}
              />
            </Row>
          ))}
        </Section>
      )}
      {history.length > 0 && <Heading icon="albums" title="Earlier records" />}
      {history.map((earlier) => (
        <DocumentCard key={earlier.id} document={earlier} />
      ))}
    </Screen>
  );
}
