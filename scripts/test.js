import { join } from 'node:path';
import { buildAll } from './lib/build.js';
import { programs } from './lib/programs.js';
import { EXPO_ENV, ROOT, run } from './lib/run.js';

const { initdb, chromium, nginx, openssl } = programs;
const leftOut = [
  !initdb && 'the API tests on PostgreSQL (apt-get install postgresql)',
  !(nginx && openssl) && 'the TLS tests (apt-get install nginx-light openssl)',
  !chromium && 'the browser tests (apt-get install chromium, or set CHROMIUM_PATH)',
].filter(Boolean);

await buildAll();
const projects = ['domain', 'embedded', initdb && 'postgresql', nginx && openssl && 'tls'].filter(Boolean);
run('npx', ['vitest', 'run', ...projects.map((name) => `--project=${name}`)]);
run('npx', ['jest'], { cwd: join(ROOT, 'mobile'), env: EXPO_ENV });
if (chromium) run('npx', ['playwright', 'test'], { cwd: join(ROOT, 'e2e') });

for (const suite of leftOut) console.log(`Left out: ${suite}`);
if (leftOut.length > 0 && process.argv.includes('--all')) process.exitCode = 1;
