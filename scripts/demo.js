import { buildAll } from './lib/build.js';

await buildAll();
(await import('tsx/esm/api')).register();
const { serveDemo } = await import('../backend/demo/serve');
await serveDemo();
