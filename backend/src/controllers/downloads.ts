import { pipeline } from 'node:stream/promises';
import type { reminderEndpoints } from '@corporate-car/domain/reminders';
import type { Response } from 'express';
import type { Context, Work } from '../context';
import { writeFeed } from '../services/reminders/calendarFeed';
import type { Controller } from './controller';

export const csvDownload =
  <Input>(name: string, write: (context: Context, input: Input) => AsyncGenerator<string>) =>
  async (context: Context, input: Input, { response }: { response: Response }): Promise<void> => {
    const parts = write(context, input);
    // Read before any header goes out, so that a failure can still be answered as one.
    const first = await parts.next();
    response.attachment(`${name}-${context.today}.csv`).write(first.value);
    await pipeline(parts, response);
  };

export const calendarDownload: Controller<typeof reminderEndpoints.readFeed, Work & { origin: string }> = async (
  work,
  { token },
  { response },
) => {
  const feed = await writeFeed(work, token, work.origin);
  response.type('text/calendar').send(feed);
};
