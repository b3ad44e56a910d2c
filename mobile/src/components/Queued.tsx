import { INCIDENT_NAMES } from '@corporate-car/domain/incidents';
import { counted } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { go } from '../navigation/go';
import { discardQueued, retryQueued } from '../offline/outbox';
import type { QueueItem } from '../offline/queue';
import { useSession } from '../store/store';
import { SmallButton } from './Button';
import { CallEmergency, CallManagers } from './Calls';
import { Card } from './Card';
import { confirmed } from './Dialog';
import { Row } from './Layout';
import { StatusTag } from './Tag';
import { Hint, Text } from './Text';

function describe(item: QueueItem): { name: string; text?: string; edit: () => void } {
  const draft = item.clientId;
  switch (item.kind) {
    case 'message':
      return { name: 'Message', text: item.args.text, edit: () => go('Thread', { id: item.args.id }) };
    case 'comment':
      return { name: 'Comment', text: item.args.text, edit: () => go('Request', { id: item.args.id }) };
    case 'request':
      return { name: 'Service request', text: item.args.description, edit: () => go('NewRequest', { draft }) };
    case 'incident':
      return { name: INCIDENT_NAMES[item.args.kind], text: item.args.description, edit: () => go('Report', { draft }) };
  }
}

export const isUnsentAccident = (item: QueueItem): boolean =>
  item.kind === 'incident' && item.args.kind === 'accident' && !item.recordId;

/** For a record that has arrived while its photos have not. */
export function PhotosToFollow({ recordId }: { recordId: string }): ReactNode {
  const item = useSession((session) => session.queue.find((each) => each.recordId === recordId));
  return item && <Queued item={item} />;
}

/** Something that is still on this device only, with what can be done about it. */
export function Queued({ item, onEdit }: { item: QueueItem; onEdit?: () => unknown }): ReactNode {
  const { failure, recordId, photos } = item;
  const { name, text, edit } = describe(item);
  const accident = isUnsentAccident(item);
  async function discard(): Promise<void> {
    if (
      await confirmed({
        title: 'Discard this?',
        text: 'It has not been sent, and cannot be brought back.',
        yes: 'Discard',
      })
    )
      await discardQueued(item);
  }
  return (
    <Card stripe={failure || accident ? 'bad' : 'amber'}>
      <Row wrap spread>
        <Text type="name">
          {recordId ? `${name}: ${counted(photos.length, 'photo')} to follow` : accident ? 'Accident: not sent' : name}
        </Text>
        <StatusTag status={failure ? 'failed' : 'waiting'} />
      </Row>
      <Text>{text || 'Photo'}</Text>
      {failure && (
        <Text type="small" tone="bad">
          {failure.message}
        </Text>
      )}
      {accident && (
        <>
          <Hint>Your managers do not know yet. Call them now.</Hint>
          <CallManagers />
          <CallEmergency />
        </>
      )}
      {(failure ?? recordId) && (
        <Row wrap>
          <SmallButton label="Retry" onPress={() => retryQueued(item)} />
          {failure && !recordId && <SmallButton label="Edit" onPress={onEdit ?? edit} />}
          {failure && <SmallButton label="Discard" danger onPress={discard} />}
        </Row>
      )}
    </Card>
  );
}
