import { incidentEndpoints, incidentName, type Incident } from '@corporate-car/domain/incidents';
import { counted } from '@corporate-car/domain/words';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { write } from '../api/calls';
import { useAccount } from '../hooks/useAccount';
import { useHome } from '../hooks/useHome';
import { useStale } from '../hooks/useStale';
import { go } from '../navigation/go';
import { isUnsentAccident } from '../offline/queueItems';
import { useSession } from '../store/store';
import { GUTTER, useTheme, type Tone } from '../theme';
import { useIsOverdue, useWaysToReach } from './Accident';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { tryAgain } from './States';
import { Text } from './Text';
import { showDone } from './Toasts';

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

const open = ({ id }: Incident): Action => ({ label: 'Open', onPress: () => go('Incident', { id }) });

function AccidentsToAcknowledge({ first, count }: { first: Incident; count: number }): ReactNode {
  const acknowledge = async (): Promise<void> =>
    showDone(
      `Acknowledged: ${first.plate}`,
      await write(incidentEndpoints.update, { id: first.id, status: 'acknowledged' }),
    );
  const all = { label: `See all ${count}`, onPress: () => go('Incidents', { show: 'accidents' }) };
  return (
    <Strip
      tone="bad"
      icon="warning"
      text={`${incidentName(first)}: ${first.plate}${count > 1 ? ` · 1 of ${count} accidents` : ''}`}
      actions={[open(first), { label: 'Acknowledge', onPress: acknowledge }, ...(count > 1 ? [all] : [])]}
    />
  );
}

function OwnAccident({ accident }: { accident: Incident }): ReactNode {
  const [overdue, ways] = [useIsOverdue(accident), useWaysToReach(accident)];
  return (
    <Strip
      tone={overdue ? 'bad' : 'amber'}
      icon="time"
      text="No manager has acknowledged your accident yet"
      actions={overdue && ways ? [ways.call, ways.text] : [open(accident)]}
    />
  );
}

/** What must be seen on every screen: an unacknowledged accident, anything unsent, and that the data may be old. */
export function Alerts(): ReactNode {
  const { manager } = useAccount();
  const [home, route] = [useHome().data, useRoute()];
  const accident = home?.incidents.accidents.find(({ loggedById }) => manager || loggedById === null);
  const { id: shownId }: { id?: string } = route.params ?? {};
  const [offline, queue] = [useSession((session) => session.offline), useSession((session) => session.queue)];
  const stale = useStale();
  const unsentAccident = queue.some(isUnsentAccident);
  const failed = queue.filter((item) => item.failure).length;
  const review = route.name === 'Outbox' ? [] : [{ label: 'Review', onPress: () => go('Outbox') }];

  return (
    <>
      {manager && accident && (
        <AccidentsToAcknowledge
          key={accident.id}
          first={accident}
          count={home?.counters.unacknowledgedAccidents ?? 1}
        />
      )}
      {!manager && accident && accident.id !== shownId && <OwnAccident key={accident.id} accident={accident} />}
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
