import { INCIDENT_NAMES } from '@corporate-car/domain/incidents';
import { counted } from '@corporate-car/domain/words';
import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHome } from '../hooks/useHome';
import { useResolved } from '../hooks/useResolved';
import { go } from '../navigation/go';
import { copiesOfPhotos, discardQueued, retryQueued } from '../offline/outbox';
import { headOf, isUnsentAccident, writtenAt, type QueueItem } from '../offline/queueItems';
import { useSession } from '../store/store';
import { RaiseAlarm } from './Accident';
import { Button } from './Button';
import { Card } from './Card';
import { confirmed } from './Dialog';
import { Row } from './Layout';
import { Attachments } from './media/Attachments';
import { StatusTag } from './Tag';
import { Text } from './Text';

function describe(item: QueueItem): { name: string; text?: string; edit: () => void } {
  const draft = item.clientId;
  switch (item.kind) {
    case 'message':
      return { name: 'Message', text: item.args.text, edit: () => go('Thread', { id: item.args.id, draft }) };
    case 'comment':
      return { name: 'Comment', text: item.args.text, edit: () => go('Request', { id: item.args.id, draft }) };
    case 'request':
      return { name: 'Service request', text: item.args.description, edit: () => go('NewRequest', { draft }) };
    case 'incident':
      return { name: INCIDENT_NAMES[item.args.kind], text: item.args.description, edit: () => go('Report', { draft }) };
  }
}

/** Why it has not gone. Being offline is left to the strip that every screen shows. */
function reasonFor(item: QueueItem, queue: QueueItem[]): string | undefined {
  if (item.failure) return item.failure.message;
  const head = headOf(item, queue);
  if (head.setback?.code === 'offline') return undefined;
  if (head.clientId === item.clientId) return head.setback?.message;
  return head.setback || head.photos.length > 0
    ? `It waits for an earlier one. ${head.setback?.message ?? ''}`
    : undefined;
}

async function discard(item: QueueItem): Promise<void> {
  const text = item.recordId
    ? 'These photos will not be added. The rest has arrived, and stays.'
    : item.failure
      ? 'It has not been sent, and cannot be brought back.'
      : 'It cannot be brought back. If it got through just before the connection broke, it stays sent.';
  if (await confirmed({ title: 'Discard this?', text, yes: 'Discard' })) await discardQueued(item);
}

function UnsentAccident({ item }: { item: QueueItem<'incident'> }): ReactNode {
  const plate = useHome().data?.vehicles.find(({ id }) => id === item.args.vehicleId)?.plate;
  return (
    <>
      <Text type="label" tone="bad">
        Your managers do not know yet.
      </Text>
      <RaiseAlarm report={{ occurredAt: writtenAt(item), ...item.args, plate }} />
    </>
  );
}

/** For a record that has arrived while its photos have not. */
export function PhotosToFollow({ recordId }: { recordId: string }): ReactNode {
  const item = useSession((session) => session.queue.find((each) => each.recordId === recordId));
  return item && <Queued item={item} />;
}

/** Something that is still on this device only, with what can be done about it. `inPlace` edits it in this screen's composer. */
export function Queued({ item, inPlace }: { item: QueueItem; inPlace?: boolean }): ReactNode {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { clientId, failure, setback, recordId, photos } = item;
  const { name, text, edit } = describe(item);
  const reason = useSession((session) => reasonFor(item, session.queue));
  const files = useResolved(`${clientId} ${photos.length}`, () => copiesOfPhotos(item));
  const accident = isUnsentAccident(item);
  return (
    <Card stripe={failure || accident ? 'bad' : 'amber'}>
      <Row wrap spread>
        <Text type="name">
          {recordId ? `${name}: ${counted(photos.length, 'photo')} to follow` : accident ? 'Accident: not sent' : name}
        </Text>
        <StatusTag status={failure ? 'failed' : 'waiting'} />
      </Row>
      {!!text && <Text selectable>{text}</Text>}
      {reason && (
        <Text type="small" tone={failure ? 'bad' : 'caution'}>
          {reason}
        </Text>
      )}
      {accident && <UnsentAccident item={item} />}
      <Attachments files={files ?? []} name="Unsent photo" />
      <Row wrap>
        {(failure ?? setback) && <Button label="Retry" look="plain" small onPress={() => retryQueued(item)} />}
        {!recordId && (
          <Button
            label="Edit"
            look="plain"
            small
            onPress={inPlace ? () => navigation.setParams({ draft: clientId }) : edit}
          />
        )}
        <Button label="Discard" look="plain" small danger onPress={() => discard(item)} />
      </Row>
    </Card>
  );
}
