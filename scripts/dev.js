import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { buildServer, install } from './lib/build.js';
import { EXPO_ENV, ROOT, stopWithNpm } from './lib/run.js';

stopWithNpm();
install();
await buildServer();
const lan = Object.values(networkInterfaces())
  .flat()
  .find((each) => each?.family === 'IPv4' && !each.internal);
const server = `http://${lan?.address ?? 'localhost'}:${process.env.PORT ?? 3000}`;
console.log(`A phone on this network reaches the server at ${server}`);

const children = [
  spawn(process.execPath, ['--watch', '--import', 'tsx', 'backend/demo/develop.ts'], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), 'start'], {
    cwd: join(ROOT, 'mobile'),
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV, PORT: undefined, EXPO_PUBLIC_SERVER_URL: server },
  }),
];
const stopAll = () => children.forEach((child) => child.kill());
for (const child of children) child.on('exit', stopAll);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
