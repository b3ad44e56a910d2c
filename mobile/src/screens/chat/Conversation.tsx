import { MAX_MESSAGE_LENGTH, deletableUntil, threadEndpoints, type Message } from '@corporate-car/domain/threads';
import { useEffect, useState, type ReactNode } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { refetch, write } from '../../api/calls';
import { usePages, useRead } from '../../api/reading';
import { openStream } from '../../api/stream';
import { tagsForChange } from '../../api/topics';
import { IconButton } from '../../components/Button';
import { Composer } from '../../components/Composer';
import { confirmed } from '../../components/Dialog';
import { Column, Row } from '../../components/Layout';
import { Attachment } from '../../components/media/Attachments';
import { FilePicker } from '../../components/media/FilePicker';
import { Queued } from '../../components/Queued';
import { Frame, pageStyle } from '../../components/Screen';
import { EmptyState, Pending, PendingPart } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { useQueued } from '../../hooks/useQueued';
import { useInView } from '../../hooks/useSeen';
import { discardQueued, enqueue } from '../../offline/outbox';
import { reportError } from '../../services/crashReports';
import { Bubble } from './Bubble';

function MessageBubble({ message }: { message: Message }): ReactNode {
  const { user, when } = useAccount();
  const { id: messageId, threadId: id, photoPath, sentAt } = message;
  const own = message.senderId === user.id;
  const read = message.readBy.some((reader) => (reader === id) !== (message.senderId === id));
  async function remove(): Promise<void> {
    if (await confirmed({ title: 'Delete message?', text: 'It goes for everyone.', yes: 'Delete message' }))
      await write(threadEndpoints.removeMessage, { id, messageId });
  }
  return (
    <Row gap={0} top style={{ justifyContent: own ? 'flex-end' : 'flex-start' }}>
      {own && Date.now() <= deletableUntil(sentAt) && (
        <IconButton label="Delete message" icon="trash-outline" onPress={remove} />
      )}
      <Bubble
        own={own}
        text={message.text}
        caption={own ? `${when(sentAt)}${read ? ' · Read' : ''}` : `${message.senderName} · ${when(sentAt)}`}
      >
        {photoPath && <Attachment file={photoPath} label="Photo" />}
      </Bubble>
    </Row>
  );
}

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
  const draft = useState<string>();
  const [photos, setPhotos] = useState<string[]>();
  useLiveThread(id, messages[0]?.seq);

  async function send(text: string): Promise<void> {
    await enqueue('message', { id, text }, photos);
    setPhotos(undefined);
  }

  const rows = [...queued.reverse(), ...messages];
  return (
    <Frame title={thread?.driverName ?? 'Chat'}>
      {rows.length > 0 ? (
        <FlatList
          inverted
          tabIndex={0}
          data={rows}
          keyExtractor={(row) => ('seq' in row ? row.id : row.clientId)}
          onEndReached={pages.loadMore}
          ListFooterComponent={
            !pages.data || pages.hasMore ? (
              <PendingPart reading={{ ...pages, data: undefined }} name="Earlier messages" />
            ) : null
          }
          windowSize={7}
          contentContainerStyle={[pageStyle('form'), { gap: 10, paddingVertical: 10 }]}
          renderItem={({ item }) =>
            'seq' in item ? (
              <MessageBubble message={item} />
            ) : (
              <Queued item={item} onEdit={() => discardQueued(item).then(() => draft[1](item.args.text))} />
            )
          }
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
        {photos && <FilePicker files={photos} most={1} onChange={async (coming) => setPhotos(await coming)} />}
        <Composer
          label="Write a message"
          maxLength={MAX_MESSAGE_LENGTH}
          draft={draft}
          send={send}
          hasMore={Boolean(photos?.length)}
        >
          <IconButton
            label={photos ? 'No photo' : 'Add a photo'}
            icon={photos ? 'close-outline' : 'camera-outline'}
            onPress={() => setPhotos(photos ? undefined : [])}
          />
        </Composer>
      </Column>
    </Frame>
  );
}
