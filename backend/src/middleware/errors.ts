import type { Problem } from '@corporate-car/domain/errors';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Config } from '../config/config';
import { diskFull } from '../disk/space';
import { causedBy, codeOf, invalid, Refusal } from '../errors';
import { logFailure } from '../log';

const NO_SUCH_PATH = 'Nothing is served at this address. /docs lists the API.';

export const unknownPath: RequestHandler = () => {
  throw new Refusal(404, 'not_found', NO_SUCH_PATH);
};

function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (['ENOSPC', 'EDQUOT'].includes(codeOf(error))) return causedBy(error, diskFull());
  if (error instanceof URIError) return invalid({ path: 'This address is not written correctly.' });
  // From serving the web build's files.
  const { status = 500 } = error as { status?: number };
  return status < 500 ? new Refusal(status, 'not_found', NO_SUCH_PATH) : undefined;
}

export const errorHandler =
  (config: Config): ErrorRequestHandler =>
  (error: unknown, _request, response, _next) => {
    const refusal = asRefusal(error);
    if (!refusal) logFailure(config, 'Unexpected fault', error);
    else if (refusal.status >= 500) logFailure(config, `Requests get ${refusal.status}`, refusal);
    if (response.headersSent) return void response.destroy();
    const { status, code, message, fields } =
      refusal ??
      new Refusal(
        500,
        'internal',
        'Something went wrong on the server. Try again, and tell its operator if it goes on.',
      );
    response.status(status).json({ code, message, fields } satisfies Problem);
  };
