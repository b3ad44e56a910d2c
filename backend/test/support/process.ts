import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const CLI = fileURLToPath(new URL('../../../dist/server/cli.js', import.meta.url));
const optionsFor = (settings) => ({ cwd: settings.DATA_DIR, env: { PATH: process.env.PATH, ...settings } });

/** Runs the built `corporate-car` command to its end. */
export const command = (settings, ...args): Promise<{ code: number; stdout: string; stderr: string }> =>
  new Promise((resolve) =>
    execFile(process.execPath, [CLI, ...args], optionsFor(settings), (error, stdout, stderr) =>
      resolve({ code: Number(error?.code ?? 0), stdout, stderr }),
    ),
  );

/** Loads `hostFaults.cjs` into the server. */
export const WITH_FAULTS = {
  NODE_OPTIONS: `--require "${fileURLToPath(new URL('./hostFaults.cjs', import.meta.url))}"`,
};

/** Starts `corporate-car serve` as a process of its own, with the real clock and jobs, and does not wait for it. */
export function launch(settings) {
  const child = spawn(process.execPath, [CLI, 'serve'], optionsFor(settings));
  const exited = once(child, 'exit');
  const kill = (signal) => (child.kill(signal), exited);
  onTestFinished(async () => void (await kill('SIGKILL')));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return { child, exited, kill, output: () => output };
}

/** The same, once it serves. */
export async function serve(settings) {
  const launched = launch(settings);
  const address = await new Promise<URL>((resolve, reject) => {
    launched.child.stdout.on('data', (text) => {
      const printed = /running.* (http\S+)/.exec(String(text));
      if (printed) resolve(new URL(printed[1]));
    });
    void launched.exited.then(() => reject(new Error(launched.output())));
  });
  return { ...launched, url: address.origin, setupCode: async () => address.searchParams.get('setupCode') };
}
