import { buildAll } from './lib/build.js';
import { stopWithNpm } from './lib/run.js';

stopWithNpm();
await buildAll();
(await import('tsx/esm/api')).register();
const { serveDemo } = await import('../backend/demo/serve');
await serveDemo();
