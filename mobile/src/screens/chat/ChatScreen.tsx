import { threadEndpoints } from '@corporate-car/domain/threads';
import type { ReactNode } from 'react';
import { usePages } from '../../api/reading';
import { ALL, choicesOf, Filters } from '../../components/Chips';
import { TableScreen } from '../../components/TableScreen';
import { Tag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { go, useParams } from '../../navigation/go';
import { Conversation } from './Conversation';

function Threads(): ReactNode {
  const [{ show }, setParams] = useParams('Chat');
  const { when } = useAccount();
  return (
    <TableScreen
      title="Chat"
      icon="chatbubbles"
      gradient="sky"
      pages={usePages(threadEndpoints.list, { unanswered: show && true })}
      open={({ id }) => go('Thread', { id })}
      filtered={show}
      add={{ label: 'Write to a driver', onPress: () => go('Members') }}
      header={
        <Filters
          choices={[ALL, ...choicesOf(['unanswered'])]}
          value={show}
          onChange={(chosen) => setParams({ show: chosen })}
        />
      }
      empty={{
        icon: 'chatbubbles-outline',
        title: 'No messages yet',
        hint: 'Each driver has one thread with all the managers. Start one from Members.',
      }}
      columns={[
        { label: 'Driver', text: ({ driverName }) => driverName },
        { label: 'Last message', icon: 'chatbox-outline', text: ({ lastText }) => lastText || 'Photo', flex: 3 },
        { label: 'When', icon: 'time-outline', text: ({ lastMessageAt }) => lastMessageAt && when(lastMessageAt) },
        {
          label: 'Status',
          tag: ({ unread, unanswered }) =>
            unread > 0 ? (
              <Tag label={`${unread} unread`} tone="bad" icon="mail-unread" />
            ) : (
              unanswered && <Tag label="Unanswered" tone="amber" icon="time" />
            ),
        },
      ]}
    />
  );
}

export function ChatScreen(): ReactNode {
  const { manager, user } = useAccount();
  return manager ? <Threads /> : <Conversation id={user.id} />;
}

export const ThreadScreen = (): ReactNode => <Conversation id={useParams('Thread')[0].id} />;
