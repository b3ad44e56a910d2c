import { PING_INTERVAL_MS } from '@corporate-car/domain/events';
import type { notificationEndpoints } from '@corporate-car/domain/notifications';
import type { threadEndpoints } from '@corporate-car/domain/threads';
import type { Response } from 'express';
import { followEvents, followThread, type Sink, type Unfollow } from '../services/streams';
import type { Controller } from './controller';

const MAX_UNSENT_BYTES = 4 * 1024 * 1024;

async function stream(response: Response, follow: (sink: Sink) => Promise<Unfollow>): Promise<void> {
  const send: Sink['send'] = (event, data, id) => {
    if (response.writableEnded || response.destroyed) return;
    if (!response.headersSent)
      response.writeHead(200, { 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' });
    response.write(`${id === undefined ? '' : `id: ${id}\n`}event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
    // A reader that has stalled is dropped. It catches up when it reconnects.
    if (response.writableLength > MAX_UNSENT_BYTES) response.destroy();
  };
  const ping = (): void => send('ping', {});
  function end(): void {
    // Some readers cannot tell a stream that has ended from a quiet one.
    send('end', {});
    response.end();
  }
  const unfollow = await follow({ send, end });
  if (response.closed) return unfollow();

  ping();
  const timer = setInterval(ping, PING_INTERVAL_MS);
  response.once('close', () => {
    clearInterval(timer);
    unfollow();
  });
}

export const eventStream: Controller<typeof notificationEndpoints.events> = (context, _input, { response }) =>
  stream(response, (sink) => followEvents(context, sink));

export const threadStream: Controller<typeof threadEndpoints.events> = (context, { id }, { request, response }) => {
  const seen = /^\d{1,9}$/.exec(request.get('Last-Event-ID') ?? '');
  return stream(response, (sink) => followThread(context, sink, id, seen ? Number(seen[0]) : undefined));
};
