import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import type { Config } from '../config/config';
import { workOf, type Runtime } from '../context';
import { cannotRun, codeOf } from '../errors';
import { withRuntime } from '../runtime';
import { newToken, sha256 } from '../services/accounts/secrets';
import { COMMANDS, type CommandName, type Outcome } from './commands';

// Only one process can open the embedded database, so commands ask the running server to act for them. It listens
// on loopback, and takes orders only from whoever can read this file.
const contactFile = ({ dataDir }: Config): string => join(dataDir, 'operator.json');

export async function openOperatorChannel(runtime: Runtime): Promise<() => Promise<void>> {
  const token = newToken();
  const listener = createServer(async (request, response) => {
    response.setHeader('Connection', 'close');
    if (sha256(request.headers.authorization ?? '') !== sha256(token)) return void response.writeHead(401).end();
    // Blank space keeps the caller from timing out during a long backup.
    const heartbeat = setInterval(() => response.write(' '), 30_000);
    const answer = await (json(request) as Promise<[CommandName, string]>)
      .then(([name, argument]) => COMMANDS[name](workOf(runtime), argument))
      .catch((error: Error) => ({ failure: error.message }));
    clearInterval(heartbeat);
    response.end(JSON.stringify(answer));
  });
  await once(listener.listen(0, '127.0.0.1').unref(), 'listening');
  await writeFile(
    contactFile(runtime.config),
    JSON.stringify({ port: (listener.address() as AddressInfo).port, token }),
    { mode: 0o600 },
  );
  return async () => {
    await rm(contactFile(runtime.config), { force: true });
    await once(listener.close(), 'close');
  };
}

async function askServer(config: Config, name: CommandName, argument: string): Promise<Outcome | { failure: string }> {
  const { port, token } = JSON.parse(await readFile(contactFile(config), 'utf8')) as { port: number; token: string };
  const response = await fetch(`http://127.0.0.1:${port}`, {
    method: 'POST',
    headers: { authorization: token },
    body: JSON.stringify([name, argument]),
  });
  return (await response.json()) as Outcome | { failure: string };
}

export async function runCommand(config: Config, name: CommandName, argument = ''): Promise<Outcome> {
  try {
    return await withRuntime(config, (runtime) => COMMANDS[name](workOf(runtime), argument));
  } catch (error) {
    if (codeOf(error) !== 'folder_in_use') throw error;
    const answer = await askServer(config, name, argument).catch(() => Promise.reject(error));
    if ('failure' in answer) throw cannotRun(answer.failure);
    return answer;
  }
}
