import { MINUTE_MS } from '@corporate-car/domain/dates';
import { incidentName, type Incident } from '@corporate-car/domain/incidents';
import { shortened } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../hooks/useAccount';
import { useHasPassed } from '../hooks/useHasPassed';
import { useHome } from '../hooks/useHome';
import { describePosition } from '../services/location';
import { SmallButton, type Action } from './Button';
import { CallEmergency, CallManagers, dial, writeText } from './Calls';
import { Hint } from './Text';

type Report = Pick<Incident, 'description' | 'occurredAt'> &
  Partial<Pick<Incident, 'plate' | 'injuries' | 'lat' | 'lng' | 'locationText'>>;

/** Whether the report has gone a minute without an answer. A device whose clock is slow waits no longer than that. */
export function useIsOverdue({ createdAt }: Incident): boolean {
  const [shownAt] = useState(Date.now);
  return useHasPassed(Math.min(Date.parse(createdAt), shownAt) + MINUTE_MS);
}

/** A call and a prefilled text message: to the duty number or, without one, to the first manager who has given a number. */
export function useWaysToReach(report: Report): { call: Action; text: Action } | undefined {
  const { company, user, when } = useAccount();
  const manager = useHome().data?.managers[0];
  const [who, phone] = company.dutyNumber ? ['duty number', company.dutyNumber] : ['manager', manager?.phone];
  if (!phone) return undefined;
  const { plate, injuries = false, lat, lng, locationText, occurredAt, description } = report;
  const message = [
    [incidentName({ kind: 'accident', injuries }), plate].filter(Boolean).join(': '),
    `${user.displayName}, ${when(occurredAt)}`,
    locationText,
    lat != null && lng != null && `GPS ${describePosition({ lat, lng })}`,
    shortened(description),
  ];
  return {
    call: { label: `Call ${who}`, icon: 'call-outline', onPress: () => dial(phone) },
    text: {
      label: `Text ${who}`,
      icon: 'chatbox-outline',
      onPress: () => writeText(phone, message.filter(Boolean).join('\n')),
    },
  };
}

/** Every way to tell of an accident that does not need the app. */
export function RaiseAlarm({ report }: { report: Report }): ReactNode {
  const { dutyNumber } = useAccount().company;
  const ways = useWaysToReach(report);
  return (
    <>
      <Hint>
        {ways
          ? 'Call now, or send a text message that is written for you.'
          : 'Your company has given no number to call. If anyone is hurt or in danger, call the emergency number.'}
      </Hint>
      {dutyNumber ? ways && <SmallButton {...ways.call} /> : <CallManagers />}
      {ways && <SmallButton {...ways.text} />}
      {dutyNumber && <CallManagers />}
      <CallEmergency />
    </>
  );
}
