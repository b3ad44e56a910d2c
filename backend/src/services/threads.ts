import { isManager, MANAGERS } from '@corporate-car/domain/members';
import { deletableUntil, type Thread, type threadEndpoints as api } from '@corporate-car/domain/threads';
import { shortened } from '@corporate-car/domain/words';
import type { Context } from '../context';
import { conflict, forbidden, invalid, notFound } from '../errors';
import { keepRemains } from '../repositories/clientWrites';
import {
  findMessage,
  findThread,
  messages,
  nextMessageSeq,
  pageOfMessages,
  retractMessageNotices,
  setReadMark,
  summarizeThread,
} from '../repositories/threads';
import { attach, detach } from './media/attachments';
import { markNotificationsRead } from './notifications';
import { accessTo } from './shared/access';
import { readPastInstant } from './shared/input';
import { changed, notify } from './shared/live';
import { once, type Service } from './shared/service';

export { pageOfThreads as listThreads } from '../repositories/threads';

// Every driver has a thread before it has a row, so it is as private as the driver's own record.
const threadAccess = accessTo('users', 'chat', findThread);
const messageAccess = accessTo('messages', 'message', findMessage);

export const getThread = (context: Context, which: { id: string }): Promise<Thread> => threadAccess.get(context, which);

const pathOf = (id: string): string => `/threads/${id}`;
const noticeOf = (threadId: string, id: string) => ({ refPath: pathOf(threadId), key: `message:${id}` });
const threadChanged = (context: Context, id: string): void => changed(context, 'threads', { id, userIds: [id] });

export const listMessages: Service<typeof api.messages> = async (context, query) => {
  await getThread(context, query);
  return pageOfMessages(context, query);
};

export const sendMessage: Service<typeof api.send> = (context, { id: threadId, clientId, ...input }) =>
  once(context, { kind: 'message', clientId, find: findMessage }, async (id) => {
    const { actor, now } = context;
    const { text, photoPath = null, writtenAt } = input;
    await getThread(context, { id: threadId });
    if (!text && !photoPath) throw invalid({ text: 'Write something, or add a photo.' });
    await attach(context, { holder: 'messages', ids: [id], field: 'photoPath', paths: photoPath });
    const seq = await nextMessageSeq(context, threadId);
    await messages.insert(context, {
      id,
      threadId,
      seq,
      senderId: actor.id,
      text,
      photoPath,
      clientId: clientId ?? null,
      writtenAt: writtenAt && readPastInstant(context, 'writtenAt', writtenAt),
      sentAt: now.toISOString(),
    });
    await summarizeThread(context, threadId);
    await notify(context, {
      category: 'chat',
      title: `Message from ${actor.displayName}`,
      body: shortened(text) || 'Photo',
      ...noticeOf(threadId, id),
      aboutUserId: actor.id,
      exceptUserId: actor.id,
      ...(isManager(actor.role) ? { userIds: [threadId] } : { roles: MANAGERS }),
    });
    threadChanged(context, threadId);
  });

export const removeMessage: Service<typeof api.removeMessage> = async (context, { id: threadId, messageId: id }) => {
  const message = await messageAccess.lock(context, { id });
  if (message.threadId !== threadId) throw notFound('message');
  if (message.senderId !== context.actor.id) throw forbidden('You can delete only your own messages.');
  if (context.now.getTime() > deletableUntil(message.sentAt))
    throw conflict('too_late', 'A message can be deleted only in its first five minutes.');
  await keepRemains(context, { ...message, text: '', photoPath: null });
  await messages.remove(context, id);
  await detach(context, [id]);
  await summarizeThread(context, threadId);
  changed(context, 'notifications', {
    roles: [],
    userIds: await retractMessageNotices(context, noticeOf(threadId, id)),
  });
  threadChanged(context, threadId);
};

export const markThreadRead: Service<typeof api.markRead> = async (context, { id, seq }) => {
  await getThread(context, { id });
  if (await setReadMark(context, id, seq)) threadChanged(context, id);
  await markNotificationsRead(context, { refPath: pathOf(id) });
};
