import { randomUUID } from 'node:crypto';
import type { accountEndpoints as api, SignIn, User } from '@corporate-car/domain/accounts';
import { DAY_MS } from '@corporate-car/domain/dates';
import jwt from 'jsonwebtoken';
import { atomically, scopeOf, type Actor, type Context, type Work } from '../../context';
import { unauthorized } from '../../errors';
import {
  deleteSession,
  identityBySession,
  insertRefreshToken,
  insertSession,
  lockSessionByToken,
  markTokenUsed,
} from '../../repositories/sessions';
import { recheckStreams } from '../shared/live';
import type { Service } from '../shared/service';
import { newToken, sha256 } from './secrets';

const ACCESS_SECONDS = 15 * 60;
const REFRESH_MS = 180 * DAY_MS;

export interface Claims {
  /** The member. */
  sub: string;
  /** Their session. */
  sid: string;
}

const seconds = ({ now }: Work): number => Math.floor(now.getTime() / 1000);

export const profileOf = ({ sessionId, vehicleIds, ...user }: Actor): User => user;

export function readAccessToken(work: Work, token: string): Claims | undefined {
  try {
    return jwt.verify(token, work.runtime.signingKey, {
      algorithms: ['HS256'],
      clockTimestamp: seconds(work),
    }) as Claims;
  } catch {
    return undefined;
  }
}

/** Looked up for each request, so that a removal or a new role counts at once. */
export async function contextOf(work: Work, sessionId: string | null | undefined, origin: string): Promise<Context> {
  const identity = sessionId ? await identityBySession(work, sessionId) : undefined;
  if (!identity) throw unauthorized();
  return { ...scopeOf(work, identity.company), actor: identity.actor, origin };
}

async function issueTokens(work: Work, sessionId: string, parentHash: string | null): Promise<SignIn> {
  const { actor, company } = await contextOf(work, sessionId, '');
  const refreshToken = newToken();
  await insertRefreshToken(work, {
    hash: sha256(refreshToken),
    sessionId,
    parentHash,
    expiresAt: new Date(work.now.getTime() + REFRESH_MS),
  });
  const accessToken = jwt.sign({ sub: actor.id, sid: sessionId, iat: seconds(work) }, work.runtime.signingKey, {
    expiresIn: ACCESS_SECONDS,
  });
  return { accessToken, refreshToken, user: profileOf(actor), company };
}

export async function openSession(work: Work, userId: string): Promise<SignIn> {
  const id = randomUUID();
  await insertSession(work, id, userId);
  return issueTokens(work, id, null);
}

async function endSession(work: Work, session: { id: string; userId: string } | undefined): Promise<undefined> {
  if (!session) return;
  await deleteSession(work, session.id);
  recheckStreams(work, [session.userId]);
}

export const refresh: Service<typeof api.refresh, Work> = async (outer, { refreshToken }) => {
  const hash = sha256(refreshToken);
  // Refused only after the commit, so that a replay does end the chain.
  const renewed = await atomically(outer, async (work) => {
    const session = await lockSessionByToken(work, hash);
    if (!session || session.replayed) return endSession(work, session);
    await markTokenUsed(work, session.id, hash);
    return issueTokens(work, session.id, hash);
  });
  if (!renewed) throw unauthorized();
  return renewed;
};

export const signOut: Service<typeof api.signOut, Work> = async (work, { refreshToken }) =>
  endSession(work, await lockSessionByToken(work, sha256(refreshToken)));
