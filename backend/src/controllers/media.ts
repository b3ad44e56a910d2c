import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { mediaEndpoints as api } from '@corporate-car/domain/media';
import { codeOf, notFound } from '../errors';
import type { Controller } from '../routes/route';
import { locateFile, storeUpload } from '../services/media/files';
import { sendAnswer } from './answers';

export const mediaUpload: Controller<typeof api.upload> = async (context, _input, { request, response }) =>
  sendAnswer(response, api.upload, await storeUpload(context, request.file?.buffer));

export const mediaDownload: Controller<typeof api.download> = async (context, input, { response }) => {
  const bytes = await readFile(await locateFile(context, input)).catch((error: unknown) =>
    Promise.reject(codeOf(error) === 'ENOENT' ? notFound('file') : error),
  );
  response.set('Content-Security-Policy', "default-src 'none'; sandbox").type(extname(input.name)).send(bytes);
};
