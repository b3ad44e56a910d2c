import { accountEndpoints } from '@corporate-car/domain/accounts';
import { companyEndpoints } from '@corporate-car/domain/companies';
import { documentEndpoints } from '@corporate-car/domain/documents';
import type { Endpoint, ResultOf } from '@corporate-car/domain/endpoint';
import { TOPICS, type LiveEvent } from '@corporate-car/domain/events';
import { reminderEndpoints } from '@corporate-car/domain/reminders';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent } from 'react';
import { api } from '../api/api';
import { refetch } from '../api/calls';
import { isConnected } from '../api/http';
import { announceProgress } from '../api/progress';
import { openStream } from '../api/stream';
import { tagsForChange, type CacheTag } from '../api/topics';
import { reportError } from '../services/crashReports';
import { CAN_SCHEDULE } from '../services/deviceNotifications';
import { pushChannel } from '../services/pushChannel';
import { updateAccount } from '../store/account';
import { store } from '../store/store';
import { useKeptForTheRoad } from './kept';
import { keepScans } from './media';
import { scheduleReminders } from './notices';
import { flushOutbox, retryPhotosOf } from './outbox';

const GATHER_MS = 60;
/** However busy the company is, a screen fetches at most about twice a second. */
const REST_MS = 400;

function followServer(): () => void {
  const stale: CacheTag[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function catchUp(): void {
    timer = stale.length > 0 ? setTimeout(catchUp, REST_MS) : undefined;
    if (stale.includes('notifications'))
      void pushChannel.check(store.getState().session.account?.user.notifPrefs ?? {});
    if (stale.length > 0) refetch(stale.splice(0));
  }

  const close = openStream('/events', (name, data) => {
    const event = (name === 'resync' ? { type: name } : data) as LiveEvent;
    if (event.type === 'progress') return announceProgress(event);
    if (event.type === 'resync') flushOutbox();
    if (event.type === 'change' && event.id) retryPhotosOf(event.id);
    stale.push(
      ...(event.type === 'resync'
        ? TOPICS
        : event.type === 'change'
          ? tagsForChange(event.topic, event.id)
          : tagsForChange('notifications')),
    );
    timer ??= setTimeout(catchUp, GATHER_MS);
  });
  return () => {
    clearTimeout(timer);
    close();
  };
}

/** Acts on each answer that comes from the server, never on a cached one, and on none once a sign-out has begun. */
function useEachAnswer<E extends Endpoint>(endpoint: E | false, act: (answer: ResultOf<E>) => Promise<void>): void {
  const { currentData, fulfilledTimeStamp } = api.useReadQuery(endpoint ? endpoint.path : skipToken);
  const onAnswer = useEffectEvent(() => {
    if (currentData && isConnected()) act(currentData as ResultOf<E>).catch(reportError);
  });
  useEffect(() => onAnswer(), [fulfilledTimeStamp]);
}

/** Keeps the screens, the account, the glovebox, what else a driver needs on the road and the phone's own reminders up to date while signed in. */
export function useSync(inFleet: boolean): void {
  useEffect(followServer, []);
  useKeptForTheRoad();
  useEachAnswer(accountEndpoints.me, (user) => updateAccount({ user }));
  useEachAnswer(companyEndpoints.get, (company) => updateAccount({ company }));
  useEachAnswer(inFleet && documentEndpoints.glovebox, ({ items }) =>
    keepScans(items.flatMap(({ scanPath }) => scanPath ?? [])),
  );
  useEachAnswer(inFleet && CAN_SCHEDULE && reminderEndpoints.coming, ({ items }) => scheduleReminders(items));
}
