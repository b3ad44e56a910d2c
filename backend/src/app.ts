import cors from 'cors';
import express, { type Express } from 'express';
import type { Runtime } from './context';
import { pages } from './controllers/pages';
import { dispatch } from './middleware/dispatch';
import { errorHandler, unknownPath } from './middleware/errors';
import { requestLog, requireEncryption, securityHeaders } from './middleware/transport';
import { ROUTES } from './routes';

export function createApp(runtime: Runtime): Express {
  const { config } = runtime;
  return express()
    .disable('etag')
    .disable('x-powered-by')
    .set('trust proxy', config.trustProxy ?? false)
    .use(requestLog(config), securityHeaders, config.development ? cors() : requireEncryption)
    .use((_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    })
    .use(dispatch(runtime, ROUTES), pages(ROUTES), unknownPath, errorHandler(config));
}
