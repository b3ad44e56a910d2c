import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

export const PASSWORD = 'a long password';

// On node:http, since the phone tests use this too, and their presets replace fetch.
async function call(server, token, path, body?, method = body ? 'POST' : 'GET') {
  const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` };
  const sent = request(server.url + path, { method, headers, agent: false }).end(JSON.stringify(body));
  const [response] = await once(sent, 'response');
  const answer = await text(response);
  if (response.statusCode >= 300) throw new Error(`${path}: ${answer}`);
  return answer ? JSON.parse(answer) : undefined;
}

/** Signs in by the API, for setting a scene and for checking what was stored. */
export async function member(server, path, body) {
  const session = await call(server, '', path, { password: PASSWORD, ...body });
  return { ...session.user, session, server, api: (...args) => call(server, session.accessToken, ...args) };
}
