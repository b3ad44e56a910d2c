import { arrivedLate } from '@corporate-car/domain/dates';
import { deletableUntil, threadEndpoints, type Message } from '@corporate-car/domain/threads';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { refetch, write } from '../../api/calls';
import { usePages, useRead } from '../../api/reading';
import { openStream } from '../../api/stream';
import { tagsForChange } from '../../api/topics';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Composer } from '../../components/Composer';
import { confirmed } from '../../components/Dialog';
import { Column, Row } from '../../components/Layout';
import { Attachment } from '../../components/media/Attachments';
import { Queued } from '../../components/Queued';
import { Frame, pageStyle } from '../../components/Screen';
import { EmptyState, Pending, PendingPart } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { useHasPassed } from '../../hooks/useHasPassed';
import { useQueued } from '../../hooks/useQueued';
import { useInView } from '../../hooks/useSeen';
import { reportError } from '../../services/crashReports';
import { Bubble } from './Bubble';
import { MessageList } from './MessageList';

const UNREACHABLE = {
  pending: { title: 'has not joined yet', text: 'They are not notified, and find your messages here once they join.' },
  removed: { title: 'has been removed', text: 'Messages no longer reach them.' },
};

const MessageBubble = memo(function MessageBubble({ message }: { message: Message }): ReactNode {
  const { user, when } = useAccount();
  const { id: messageId, threadId: id, photoPath, writtenAt, sentAt } = message;
  const tooLate = useHasPassed(deletableUntil(sentAt));
  const time = arrivedLate(writtenAt, sentAt) ? `${when(writtenAt)} · arrived ${when(sentAt)}` : when(sentAt);
  const own = message.senderId === user.id;
  const read = message.readBy.some((reader) => (reader === id) !== (message.senderId === id));
  async function remove(): Promise<void> {
    if (await confirmed({ title: 'Delete message?', text: 'It goes for everyone.', yes: 'Delete message' }))
      await write(threadEndpoints.removeMessage, { id, messageId });
  }
  return (
    <Row gap={0} top style={{ justifyContent: own ? 'flex-end' : 'flex-start' }}>
      {own && !tooLate && <IconButton label="Delete message" icon="trash-outline" onPress={remove} />}
      <Bubble
        own={own}
        text={message.text}
        caption={own ? `${time}${read ? ' · Read' : ''}` : `${message.senderName} · ${time}`}
      >
        {photoPath && <Attachment file={photoPath} label="Photo" />}
      </Bubble>
    </Row>
  );
});

/** While the thread is in view, follows its own stream and marks what has come as read. */
function useLiveThread(id: string, newest: number | undefined): void {
  const inView = useInView();
  useEffect(
    () =>
      inView
        ? openStream(`/threads/${id}/events`, (name) => name !== 'change' && refetch(tagsForChange('threads', id)))
        : undefined,
    [id, inView],
  );
  useEffect(() => {
    if (inView && newest) write(threadEndpoints.markRead, { id, seq: newest }).catch(reportError);
  }, [id, inView, newest]);
}

export function Conversation({ id }: { id: string }): ReactNode {
  const own = useAccount().user.id === id;
  const thread = useRead(threadEndpoints.get, own ? null : { id }).data;
  const pages = usePages(threadEndpoints.messages, { id });
  const messages = pages.data ?? [];
  const queued = useQueued('message').filter(
    (item) => item.args.id === id && !messages.some(({ clientId }) => clientId === item.clientId),
  );
  const list = useRef<{ showNewest: () => void }>(null);
  useLiveThread(id, messages[0]?.seq);

  const rows = [...queued.reverse(), ...messages];
  const unreachable = thread && thread.driverStatus !== 'active' && UNREACHABLE[thread.driverStatus];
  return (
    <Frame title={thread?.driverName ?? 'Chat'}>
      {rows.length > 0 ? (
        <MessageList
          ref={list}
          rows={rows}
          keyOf={(row) => ('seq' in row ? row.id : row.clientId)}
          draw={(row) => ('seq' in row ? <MessageBubble message={row} /> : <Queued item={row} inPlace />)}
          top={
            !pages.data || pages.hasMore ? (
              <PendingPart reading={{ ...pages, data: undefined }} name="Earlier messages" />
            ) : null
          }
          onNearTop={pages.loadMore}
        />
      ) : (
        <ScrollView>
          {pages.data ? (
            <EmptyState
              icon="chatbubbles-outline"
              title="No messages yet"
              hint={
                own
                  ? 'Ask your transport managers anything about your car.'
                  : 'Only this driver and the managers see this thread.'
              }
            />
          ) : (
            <Pending reading={pages} />
          )}
        </ScrollView>
      )}
      <Column gap={8} style={[pageStyle('form'), { paddingVertical: 8 }]}>
        {unreachable && (
          <Banner
            tone="amber"
            icon="person-remove"
            title={`${thread.driverName} ${unreachable.title}`}
            text={unreachable.text}
          />
        )}
        <Composer kind="message" id={id} onSent={() => list.current?.showNewest()} />
      </Column>
    </Frame>
  );
}
