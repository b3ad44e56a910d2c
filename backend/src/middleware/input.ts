import { MIMEType } from 'node:util';
import { paramsOf, type Endpoint } from '@corporate-car/domain/endpoint';
import { MAX_CSV_BYTES } from '@corporate-car/domain/imports';
import { MAX_PDF_BYTES } from '@corporate-car/domain/media';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { codeOf, invalid, tooLarge, unsupported, validated } from '../errors';
import { run } from './run';

const BODIES = {
  'application/json': {
    parse: express.json({ limit: '1mb' }),
    limit: 'A request can be at most 1 MB.',
    malformed: { body: 'This is not valid JSON.' },
  },
  'text/csv': {
    parse: express.raw({ type: () => true, limit: MAX_CSV_BYTES }),
    limit: 'A CSV file can be at most 5 MB. Split it, and import each part.',
    malformed: { body: 'This file did not arrive whole.' },
  },
  'multipart/form-data': {
    parse: multer({ limits: { fileSize: MAX_PDF_BYTES, files: 1, fields: 10, fieldSize: 1000 } }).single('file'),
    limit: 'A photo can be at most 2 MB, and a PDF 10 MB.',
    malformed: { file: 'Send one photo or PDF as the multipart field “file”.' },
  },
};

async function readBody({ consumes }: Endpoint, request: Request, response: Response): Promise<void> {
  const type = consumes ?? 'application/json';
  const wrongType = type === 'text/csv' ? request.is(['json', 'multipart']) : request.is(type) === false;
  if (wrongType && request.get('Content-Length') !== '0') throw unsupported(`Send the body as ${type}.`);
  const { parse, limit, malformed } = BODIES[type];
  await run(parse, request, response).catch((error: { status?: number }) => {
    if (error.status === 413 || codeOf(error) === 'LIMIT_FILE_SIZE') throw tooLarge(limit);
    throw error.status === 415 ? unsupported('Send the body as UTF-8.') : invalid(malformed);
  });
}

function charsetOf(request: Request): string {
  try {
    const declared = new MIMEType(request.get('Content-Type') ?? 'text/csv').params.get('charset');
    return new TextDecoder(declared ?? 'utf-8').encoding;
  } catch {
    throw unsupported('Send the body as UTF-8.');
  }
}

/** Makes the reader of an endpoint's path, query and body, which gives them checked and in one object. */
export function inputReader(endpoint: Endpoint): (request: Request, response: Response) => Promise<object> {
  const { method, query, body, consumes } = endpoint;
  const params = paramsOf(endpoint);
  return async (request, response) => {
    const fromPath = validated(params, request.params);
    const fromQuery =
      query && validated(query, Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== '')));
    if (body || consumes) await readBody(endpoint, request, response);
    const fromBody = body
      ? validated(body, request.body ?? {})
      : consumes === 'text/csv'
        ? { file: request.body ?? Buffer.alloc(0), charset: charsetOf(request) }
        : request.file
          ? { file: request.file.buffer }
          : {};
    // Fields that cannot be set are passed over, so that a whole record can be sent back. Nothing but those is a mistake.
    const [ignored] = method === 'PATCH' && Object.keys(fromBody).length === 0 ? Object.keys(request.body ?? {}) : [];
    if (ignored) throw invalid({ [ignored.slice(0, 50)]: 'This field cannot be changed here.' });
    return { ...fromQuery, ...fromBody, ...fromPath };
  };
}
