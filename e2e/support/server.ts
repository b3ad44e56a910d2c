import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../../scripts/lib/ports.js';
import { ROOT } from '../../scripts/lib/run.js';
import { member, PASSWORD } from './member';

/** What `npm start` runs, on a data folder of its own. */
export class Server {
  folder = mkdtempSync(join(tmpdir(), 'corporate-car-e2e-'));
  env = { PATH: process.env.PATH, DATA_DIR: this.folder, PORT: '' };
  url = '';
  printedAddress = '';
  child;

  async start(shiftDays = 0) {
    this.env.PORT ||= String(await freePort());
    const clock = shiftDays ? ['--import', join(ROOT, 'e2e/support/shiftClock.js')] : [];
    this.child = spawn(process.execPath, [...clock, join(ROOT, 'scripts/start.js')], {
      cwd: this.folder,
      env: { ...this.env, SHIFT_DAYS: String(shiftDays) },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.printedAddress = await new Promise((resolve, reject) => {
      this.child.stdout.on('data', (text) => /running.* (http\S+)/.exec(text)?.slice(1).map(resolve));
      this.child.on('exit', () => reject(new Error('The server did not start')));
    });
    this.url = new URL(this.printedAddress).origin;
    return this;
  }

  async stop() {
    if (this.child.kill()) await once(this.child, 'exit');
  }

  async remove() {
    await this.stop();
    rmSync(this.folder, { recursive: true });
  }

  node = async (cwd, ...args) =>
    (await promisify(execFile)(process.execPath, args, { cwd, env: this.env })).stdout.trim();
  setupCode = () => this.node(this.folder, join(ROOT, 'dist/server/cli.js'), 'setup-code');
  seedDemo = () => this.node(ROOT, '--import', 'tsx', 'e2e/support/seedDemo.ts', PASSWORD);

  member = (path, body) => member(this, path, body);
  demoMember = (role) => this.member('/auth/login', { email: `${role}@example.com` });
}
