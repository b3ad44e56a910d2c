import express, { Router } from 'express';
import precompressed from 'express-static-gzip';
import swaggerFolder from 'swagger-ui-dist/absolute-path.js';
import { WEB_DIR } from '../paths';
import type { Route } from '../routes/route';

const API_PAGE = `<!doctype html><html lang="en"><meta charset="utf-8"><title>Corporate Car API</title>
<link rel="icon" href="/app/favicon.ico"><link rel="stylesheet" href="/docs/swagger-ui.css"><main id="api"></main>
<script src="/docs/swagger-ui-bundle.js"></script><script src="/docs/start.js"></script>`;
const API_PAGE_SCRIPT = `SwaggerUIBundle({ url: '/openapi.json', dom_id: '#api', docExpansion: 'none', validatorUrl: null });`;

/** The app's web build and the API's own page. */
export function pages(routes: Route[]): Router {
  const router = Router();
  let description: Promise<object> | undefined;

  router.get('/', (request, response) => response.redirect(`/app${request.url}`));
  router.get('/openapi.json', async (_request, response) => {
    description ??= import('./openApi').then(({ describeApi }) => describeApi(routes));
    response.json(await description);
  });
  router.get('/docs', (_request, response) => void response.send(API_PAGE));
  router.get('/docs/start.js', (_request, response) => void response.type('js').send(API_PAGE_SCRIPT));
  router.use('/docs', express.static(swaggerFolder()));

  // Bundles and assets have their content's hash in their names.
  const setHeaders = (response: { setHeader: (name: string, value: string) => unknown }, file: string): unknown =>
    response.setHeader(
      'Cache-Control',
      /[0-9a-f]{32}[^/\\]*$/.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
  router.use(
    '/app',
    precompressed(WEB_DIR, { index: false, enableBrotli: true, orderPreference: ['br'], serveStatic: { setHeaders } }),
  );
  router.get(/^\/app\/[^.]*$/, (_request, response) => response.sendFile('index.html', { root: WEB_DIR }));
  return router;
}
