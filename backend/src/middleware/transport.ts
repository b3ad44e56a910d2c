import type { Request, RequestHandler } from 'express';
import helmet from 'helmet';
import morgan from 'morgan';
import { isLoopback, type Config } from '../config/config';
import { Refusal } from '../errors';

export const securityHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    directives: {
      connectSrc: ["'self'", 'blob:', 'data:'],
      imgSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A PDF scan opens from memory, in a tab that inherits this policy.
      objectSrc: ['blob:'],
      upgradeInsecureRequests: null,
    },
  },
});

/** Clear text is for this machine only. A request that an undeclared proxy says came in clear is refused too. */
export const requireEncryption: RequestHandler = (request, _response, next) => {
  const local = isLoopback(request.ip ?? '') && request.headers['x-forwarded-proto'] !== 'http';
  if (local || request.secure || request.path === '/health') return next();
  throw new Refusal(403, 'https_required', 'This server answers only over HTTPS. Use its https:// address.');
};

/** Logs the route's pattern and never the address, which may hold a code, a feed's secret or a search. */
export const requestLog = ({ log }: Config): RequestHandler =>
  morgan<Request>(
    (tokens, request, response) => {
      const pattern: unknown = request.route?.path;
      return `${new Date().toISOString()} ${request.method} ${typeof pattern === 'string' ? pattern : '-'} ${response.statusCode} ${tokens['response-time']?.(request, response, 0) ?? '-'}ms`;
    },
    { stream: { write: (line) => log(line.trimEnd()) } },
  );
