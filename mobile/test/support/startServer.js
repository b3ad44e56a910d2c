const { spawn } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** The app under test talks to the real, built server. */
module.exports = async () => {
  const folder = mkdtempSync(join(tmpdir(), 'corporate-car-app-'));
  const cli = join(__dirname, '../../../dist/server/cli.js');
  const server = spawn(process.execPath, [cli, 'serve'], {
    cwd: folder,
    env: { PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const address = await new Promise((resolve, reject) => {
    server.stdout.on('data', (text) => /running.* (http\S+)/.exec(text)?.slice(1).map(resolve));
    server.on('exit', reject);
  });
  Object.assign(process.env, { SERVER_URL: new URL(address).origin, SERVER_FOLDER: folder, SERVER_CLI: cli });
  globalThis.server = server;
};
