import { incidentEndpoints } from '@corporate-car/domain/incidents';
import { counted } from '@corporate-car/domain/words';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { write } from '../api/calls';
import { useAccount } from '../hooks/useAccount';
import { useHome } from '../hooks/useHome';
import { useStale } from '../hooks/useStale';
import { go } from '../navigation/go';
import { useSession } from '../store/store';
import { GUTTER, useTheme, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { isUnsentAccident } from './Queued';
import { tryAgain } from './States';
import { Text } from './Text';

function Strip({
  tone,
  icon,
  text,
  actions = [],
}: {
  tone: Tone;
  icon: IconName;
  text: string;
  actions?: Action[];
}): ReactNode {
  const { ink, wash } = useTheme().tones[tone];
  return (
    <Row
      role="alert"
      wrap
      style={{
        rowGap: 0,
        paddingHorizontal: GUTTER,
        backgroundColor: wash,
        borderBottomWidth: tone === 'bad' ? 2 : 0,
        borderColor: ink,
      }}
    >
      <Row style={{ flexGrow: 1, flexShrink: 1, paddingVertical: 8 }}>
        <Icon name={icon} size={18} color={ink} />
        <Text type={tone === 'bad' ? 'name' : 'small'} color={ink}>
          {text}
        </Text>
      </Row>
      <Row wrap style={{ flexShrink: 1 }}>
        {actions.map((action) => (
          <Button key={action.label} {...action} look="plain" small danger={tone === 'bad'} />
        ))}
      </Row>
    </Row>
  );
}

/** What must be seen on every screen: an unacknowledged accident, anything unsent, and that the data may be old. */
export function Alerts(): ReactNode {
  const { manager } = useAccount();
  const [accident] = useHome().data?.incidents.accidents ?? [];
  const [offline, queue] = [useSession((session) => session.offline), useSession((session) => session.queue)];
  const stale = useStale();
  const unsentAccident = queue.some(isUnsentAccident);
  const failed = queue.filter((item) => item.failure).length;
  const review = useRoute().name === 'Outbox' ? [] : [{ label: 'Review', onPress: () => go('Outbox') }];

  return (
    <>
      {manager && accident && (
        <Strip
          tone="bad"
          icon="warning"
          text={`Accident${accident.injuries ? ' with injuries' : ''}: ${accident.plate}`}
          actions={[
            { label: 'Open', onPress: () => go('Incident', { id: accident.id }) },
            {
              label: 'Acknowledge',
              onPress: () => write(incidentEndpoints.update, { id: accident.id, status: 'acknowledged' }),
            },
          ]}
        />
      )}
      {(unsentAccident || failed > 0) && (
        <Strip
          tone="bad"
          icon="alert-circle"
          text={unsentAccident ? 'Accident report not sent' : `${counted(failed, 'item')} not sent`}
          actions={review}
        />
      )}
      {offline && (
        <Strip
          tone="amber"
          icon="cloud-offline"
          text={`Offline. ${queue.length > 0 ? `${counted(queue.length, 'item')} waiting to be sent.` : 'Showing what is saved on this device.'}`}
        />
      )}
      {stale && !offline && (
        <Strip tone="amber" icon="warning" text="This may be out of date." actions={[tryAgain()]} />
      )}
    </>
  );
}
