import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import type { mediaEndpoints as api } from '@corporate-car/domain/media';
import { codeOf, notFound } from '../errors';
import { locateFile } from '../services/media/files';
import type { Controller } from './controller';

export const mediaDownload: Controller<typeof api.download> = async (context, input, { response }) => {
  const bytes = await readFile(await locateFile(context, input)).catch((error: unknown) =>
    Promise.reject(codeOf(error) === 'ENOENT' ? notFound('file') : error),
  );
  response.set('Content-Security-Policy', "default-src 'none'; sandbox").type(extname(input.name)).send(bytes);
};
