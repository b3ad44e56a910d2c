import { randomUUID } from 'node:crypto';
import type { accountEndpoints as api, SignIn, User } from '@corporate-car/domain/accounts';
import { DAY_MS } from '@corporate-car/domain/dates';
import jwt from 'jsonwebtoken';
import { GREAT_JUMP_MS, latestNow } from '../../clock';
import { atomically, scopeOf, type Actor, type Context, type Work } from '../../context';
import { unauthorized } from '../../errors';
import {
  causeOfEnd,
  deleteSession,
  identityBySession,
  insertRefreshToken,
  insertSession,
  lockSessionByToken,
  markTokenUsed,
  revokeSessions,
  type EndCause,
} from '../../repositories/sessions';
import { recheckStreams } from '../shared/live';
import type { Service } from '../shared/service';
import { newToken, sha256 } from './secrets';

const ACCESS_SECONDS = 15 * 60;
export const REFRESH_MS = 180 * DAY_MS;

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
    const claims = jwt.verify(token, work.runtime.signingKey, {
      algorithms: ['HS256'],
      clockTimestamp: seconds(work),
    }) as Claims & { iat: number };
    // One that was issued by a clock that ran ahead would be good until that time came.
    return claims.iat - seconds(work) > GREAT_JUMP_MS / 1000 ? undefined : claims;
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
    expiresAt: new Date(latestNow(work).getTime() + REFRESH_MS),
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

const ENDINGS: Record<EndCause, string> = {
  removed: 'You were removed from the company. If that is a mistake, ask your manager for a new invite.',
  erased: 'Your account is closed, and your data has been erased.',
  new_password: 'Your password was changed on another device. Sign in with the new one.',
  replayed: 'This sign-in was used from two places, so it was ended to protect your account. Sign in again.',
};

export const refresh: Service<typeof api.refresh, Work> = async (outer, { refreshToken }) => {
  const hash = sha256(refreshToken);
  // Refused only after the commit, so that a replay does end the chain.
  const outcome = await atomically(outer, async (work): Promise<SignIn | EndCause | undefined> => {
    const session = await lockSessionByToken(work, hash);
    if (!session) return causeOfEnd(work, hash);
    if (session.replayed) {
      await revokeSessions(work, { id: session.id }, 'replayed');
      recheckStreams(work, [session.userId]);
      return 'replayed';
    }
    await markTokenUsed(work, session.id, hash);
    return issueTokens(work, session.id, hash);
  });
  if (typeof outcome === 'object') return outcome;
  throw unauthorized(outcome ? ENDINGS[outcome] : 'Your sign-in is no longer valid. Sign in again.');
};

export const signOut: Service<typeof api.signOut, Work> = async (work, { refreshToken }) => {
  const session = await lockSessionByToken(work, sha256(refreshToken));
  if (!session) return;
  await deleteSession(work, session.id);
  recheckStreams(work, [session.userId]);
};
