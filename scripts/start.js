import { buildAll } from './lib/build.js';
import { stopWithNpm } from './lib/run.js';

stopWithNpm();
await buildAll();
// In this process, so that a signal sent to it reaches the server.
process.argv.splice(2, 0, 'serve');
await import(new URL('../dist/server/cli.js', import.meta.url).href);
