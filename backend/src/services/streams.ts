import type { LiveEvent } from '@corporate-car/domain/events';
import { workOf, type Context } from '../context';
import type { Signal } from '../db/bus';
import { Refusal } from '../errors';
import { lastMessageSeq, messagesAfter } from '../repositories/threads';
import { contextOf } from './accounts/sessions';
import { channelsOf, userChannel } from './shared/live';
import { getThread } from './threads';

const MAX_STREAMS_PER_USER = 50;

/** The open connection to one app. */
export interface Sink {
  send: (event: string, data: object, id?: number) => void;
  end: () => void;
}

export type Unfollow = () => void;

function follow(first: Context, sink: Sink, onEvent: (event: LiveEvent, context: Context) => void): Unfollow {
  const { runtime, actor, origin } = first;
  if (runtime.bus.listenerCount(userChannel(actor.id)) >= MAX_STREAMS_PER_USER) {
    throw new Refusal(
      429,
      'too_many_streams',
      `An account can have ${MAX_STREAMS_PER_USER} live connections. Close some windows.`,
    );
  }
  let context = first;
  let unsubscribe: Unfollow | undefined = runtime.bus.subscribe(channelsOf(actor), receive);

  async function recheck(): Promise<void> {
    context = await contextOf(workOf(runtime), actor.sessionId, origin);
    unsubscribe?.();
    unsubscribe &&= runtime.bus.subscribe(channelsOf(context.actor), receive);
  }

  // The member may have been removed between their sign-in check and the subscription.
  let checking = recheck().catch(sink.end);

  function receive(signal: Signal): void {
    if (signal.type === 'end') sink.end();
    else if (signal.type !== 'recheck') onEvent(signal, context);
    else checking = checking.then(recheck).then(() => onEvent({ type: 'resync' }, context), sink.end);
  }

  return () => {
    unsubscribe?.();
    unsubscribe = undefined;
  };
}

export const followEvents = async (context: Context, sink: Sink): Promise<Unfollow> =>
  follow(context, sink, (event) => sink.send(event.type, event));

/** Sends each message after `seen`, or each new one, once and in order. */
export async function followThread(
  first: Context,
  sink: Sink,
  id: string,
  seen: number | undefined,
): Promise<Unfollow> {
  await getThread(first, { id });
  // After a restore, an app may have seen further than the chat now goes.
  let last = Math.min(seen ?? Infinity, await lastMessageSeq(first, id));
  let sending = Promise.resolve();

  async function sendNew(context: Context): Promise<void> {
    const messages = await messagesAfter(context, id, last);
    for (const message of messages) sink.send('message', message, (last = message.seq));
    if (messages.length > 1) await sendNew(context);
  }

  const catchUp = (context: Context): void => void (sending = sending.then(() => sendNew(context)).catch(sink.end));
  const unfollow = follow(first, sink, (event, context) => {
    if (event.type !== 'resync' && !(event.type === 'change' && event.topic === 'threads' && event.id === id)) return;
    catchUp(context);
    sending = sending.then(() => sink.send(event.type, event));
  });
  catchUp(first);
  return unfollow;
}
