import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Keeps Expo's tools from calling Expo's servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs a program from the project's root, and stops the script if it fails.
 * @param {string} program
 * @param {string[]} args
 * @param {{ cwd?: string, env?: NodeJS.ProcessEnv }} [options]
 * @returns {void}
 */
export function run(program, args, { cwd = ROOT, env } = {}) {
  // In Windows npm and npx are batch files, which only a shell runs. No argument here needs quotes.
  const shell = process.platform === 'win32';
  const { status, error } = spawnSync(shell ? [program, ...args].join(' ') : program, shell ? [] : args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['inherit', process.stderr, 'inherit'],
    shell,
  });
  if (error) console.error(`${program} cannot be run: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * Windows goes on naming a parent that has ended.
 * @param {number} pid
 * @returns {boolean}
 */
function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return /** @type {NodeJS.ErrnoException} */ (error).code !== 'ESRCH';
  }
}

/**
 * Some shells do not pass on the signal that stops npm, which would leave the server running with nobody to stop it.
 * @returns {void}
 */
export function stopWithNpm() {
  const parent = process.ppid;
  if (!process.env.npm_lifecycle_event) return;
  const timer = setInterval(() => {
    if (process.ppid === parent && isRunning(parent)) return;
    clearInterval(timer);
    // In Windows a real signal would end the process on the spot.
    if (!process.emit('SIGTERM')) process.exit(1);
  }, 200).unref();
}
