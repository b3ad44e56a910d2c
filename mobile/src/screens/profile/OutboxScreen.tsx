import type { ReactNode } from 'react';
import { Queued } from '../../components/Queued';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Hint } from '../../components/Text';
import { go } from '../../navigation/go';
import { useSession } from '../../store/store';

export function OutboxScreen(): ReactNode {
  const queue = useSession((session) => session.queue);
  const failed = queue.filter(({ failure }) => failure).length;
  return (
    <Screen title="Waiting to be sent">
      {queue.length === 0 ? (
        <EmptyState
          icon="cloud-done-outline"
          title="Everything has been sent"
          hint="Nothing is waiting on this device."
          action={{ label: 'Go to Home', onPress: () => go('Home') }}
        />
      ) : (
        <>
          <Hint>{failed > 0 && 'What has failed stays on this device until you retry, edit or discard it.'}</Hint>
          <Hint>
            {failed < queue.length && 'What is waiting is saved on this device, and goes by itself when it can.'}
          </Hint>
        </>
      )}
      {queue.map((item) => (
        <Queued key={item.clientId} item={item} />
      ))}
    </Screen>
  );
}
