import { accountEndpoints, type SignIn } from '@corporate-car/domain/accounts';
import { httpCall, type ArgsOf, type Endpoint, type ResultOf } from '@corporate-car/domain/endpoint';
import { problemSchema } from '@corporate-car/domain/errors';
import axios, { type AxiosRequestConfig } from 'axios';
import { asFormPart } from '../storage/files';
import { acrossWindows } from '../storage/locks';
import { readSecret, removeSecret, writeSecret } from '../storage/secrets';
import { asFailure, OFFLINE, SIGNED_OUT, type Failure } from './failure';

const client = axios.create({ timeout: 20_000, validateStatus: () => true });
const SLOW = { timeout: 180_000 };
/** An import answers when its last row is saved, and may wait for others first. */
const IMPORT = { timeout: 3_600_000 };
const TOKENS = 'tokens';

interface Tokens extends Pick<SignIn, 'accessToken' | 'refreshToken'> {
  userId: string;
}

/** One member's signed-in line to one server. */
interface Line {
  server: string;
  userId: string;
  onReach: (reachable: boolean) => void;
  onSignedOut: (reason: string) => void;
  tokens?: Tokens;
  renewal?: Promise<Tokens>;
}

let current: Line | undefined;
export const connect = (line: Line | undefined): void => void (current = line);

/** False from the moment that a sign-out begins. */
export const isConnected = (): boolean => current !== undefined;

async function exchange<T>(server: string, request: AxiosRequestConfig): Promise<T> {
  const response = await client.request({ ...request, baseURL: server }).catch(() => undefined);
  // A hotel's Wi-Fi page or a proxy's error page is not the server.
  const reached =
    response &&
    !(String(response.headers['content-type']).includes('html') && (response.status < 400 || response.status >= 500));
  current?.onReach(Boolean(reached));
  if (!reached) throw OFFLINE;
  if (response.status < 300) return response.data as T;
  const problem = problemSchema.safeParse(response.data).data ?? {
    code: 'refused',
    message: `The server refused this (${response.status}).`,
  };
  throw { ...problem, status: response.status } satisfies Failure;
}

function requestFor(endpoint: Endpoint, args: unknown, key?: string): AxiosRequestConfig {
  const { body, headers, ...request } = httpCall(endpoint, args);
  return {
    ...request,
    data: body,
    headers: { ...headers, ...(key && { 'Idempotency-Key': key }) },
    ...(endpoint.slow && SLOW),
    ...(endpoint.consumes && (endpoint.consumes === 'text/csv' ? IMPORT : SLOW)),
  };
}

/** For the endpoints that need no sign-in. */
export const callServer = <E extends Endpoint>(
  server: string,
  endpoint: E,
  args: ArgsOf<E>,
  key?: string,
): Promise<ResultOf<E>> => exchange(server, requestFor(endpoint, args, key));

export async function keepTokens({ accessToken, refreshToken, user }: SignIn): Promise<Tokens> {
  const tokens = { accessToken, refreshToken, userId: user.id };
  await writeSecret(TOKENS, JSON.stringify(tokens));
  return tokens;
}

/** Another tab may have signed someone else in, whose tokens must never carry this member's calls. */
async function storedTokens({ userId }: Line): Promise<Tokens | undefined> {
  const tokens = JSON.parse((await readSecret(TOKENS)) ?? 'null') as Tokens | null;
  return tokens?.userId === userId ? tokens : undefined;
}

/** One refresh serves every call that met a 401. Only a refusal signs out: never a timeout or a 5xx. */
function renew(line: Line, stale: Tokens | undefined): Promise<Tokens> {
  return (line.renewal ??= acrossWindows(TOKENS, async () => {
    const stored = await storedTokens(line);
    if (!stored) throw { ...SIGNED_OUT, message: 'This sign-in was ended on this device. Sign in again.' };
    if (stored.refreshToken !== stale?.refreshToken) return stored;
    const renewed = await callServer(line.server, accountEndpoints.refresh, { refreshToken: stored.refreshToken });
    if (line !== current) throw SIGNED_OUT;
    return keepTokens(renewed);
  })
    .catch((error: unknown) => {
      const { status, message } = asFailure(error);
      if (status === 401 && line === current) line.onSignedOut(message);
      throw error;
    })
    .finally(() => (line.renewal = undefined)));
}

export async function authorized<T>(request: AxiosRequestConfig, line = current): Promise<T> {
  if (!line) throw SIGNED_OUT;
  const send = (tokens?: Tokens): Promise<T> =>
    exchange(line.server, {
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${tokens?.accessToken}` },
    });
  const tokens = (line.tokens ??= await storedTokens(line));
  const answer = await send(tokens).catch(async (error: unknown) => {
    if (asFailure(error).status !== 401) throw error;
    return send((line.tokens = await renew(line, tokens)));
  });
  // An answer that outlived its sign-in must not reach the next member's cache.
  if (line !== current) throw SIGNED_OUT;
  return answer;
}

export const call = <E extends Endpoint>(endpoint: E, args: ArgsOf<E>, key?: string): Promise<ResultOf<E>> =>
  authorized(requestFor(endpoint, args, key));

export async function upload(uri: string): Promise<string> {
  const [line, data] = [current, new FormData()];
  data.append('file', await asFormPart(uri));
  return (
    await authorized<{ path: string }>(
      { ...SLOW, method: 'POST', url: '/media', data, headers: { 'Content-Type': 'multipart/form-data' } },
      line,
    )
  ).path;
}

export const download = async (url: string): Promise<Uint8Array<ArrayBuffer>> =>
  new Uint8Array(await authorized<ArrayBuffer>({ ...SLOW, url, responseType: 'arraybuffer' }));

/** Where to open a stream, with a token that has just been accepted. */
export async function streamTarget(path: string): Promise<{ url: string; headers: Record<string, string> }> {
  await call(accountEndpoints.me, undefined);
  return { url: `${current?.server}${path}`, headers: { Authorization: `Bearer ${current?.tokens?.accessToken}` } };
}

/** Forgets the tokens, and tells the server if it can be reached. */
export async function hangUp(): Promise<void> {
  const line = current;
  current = undefined;
  const tokens = line && (await storedTokens(line));
  if (!tokens) return;
  await removeSecret(TOKENS);
  callServer(line.server, accountEndpoints.signOut, { refreshToken: tokens.refreshToken }).catch(() => {});
}
