import { randomUUID } from 'node:crypto';
import { DAY_MS, dayIn, formatDay } from '@corporate-car/domain/dates';
import { DELETION_DEADLINE_DAYS, type deletionRequestEndpoints as api } from '@corporate-car/domain/deletionRequests';
import { trustedNow } from '../../clock';
import type { Context, Scope } from '../../context';
import { conflict, forbidden, found } from '../../errors';
import { takeTurn } from '../../repositories/companies';
import { findDeletionRequest, insertDeletionRequest, openRequestsBefore } from '../../repositories/deletionRequests';
import { findMember } from '../../repositories/members';
import { requireSuccessor } from '../members/members';
import { accessTo } from '../shared/access';
import { changed, notify } from '../shared/live';
import { Repeat, type Service } from '../shared/service';
import { inLane, step } from '../shared/steps';
import { eraseMember } from './erasure';
import { describeMentions, mentionsOf } from './mentions';

export { pageOfDeletionRequests as listDeletionRequests } from '../../repositories/deletionRequests';

const access = accessTo('deletion_requests', 'deletion request', findDeletionRequest);
export const getDeletionRequest = access.get;

async function requireRemoved(context: Context, userId: string): Promise<void> {
  if (context.actor.role !== 'admin') throw forbidden('Only an admin can have another member’s data erased.');
  await takeTurn(context, 'members');
  if (found(await findMember(context, userId), 'member').status !== 'removed')
    throw conflict('not_removed', 'Remove this member first, or let them ask in their Profile.');
}

export const requestDeletion: Service<typeof api.create> = async (context, { userId = context.actor.id }) => {
  const { actor, company } = context;
  const forOneself = userId === actor.id;
  if (!forOneself) await requireRemoved(context, userId);
  const newId = randomUUID();
  const request = await access.reread(context, { id: await insertDeletionRequest(context, newId, userId) });
  if (request.id !== newId) return new Repeat(request);
  if (forOneself) {
    await notify(context, {
      category: 'policy',
      title: 'Data deletion requested',
      body: `${actor.displayName}’s data is to be erased by ${formatDay(dayIn(request.dueAt, company.timeZone))}.`,
      refPath: '/deletion-requests',
      roles: ['admin'],
      exceptUserId: actor.id,
      aboutUserId: actor.id,
    });
  }
  changed(context, 'deletionRequests', { roles: ['admin'], userIds: [userId] });
  return request;
};

export const listMentions: Service<typeof api.mentions> = async (context, which) => {
  const { userId } = await access.get(context, which);
  return describeMentions(await inLane(context, () => mentionsOf(context, userId)));
};

export const completeDeletion: Service<typeof api.complete> = async (context, { id, ...decisions }) => {
  await takeTurn(context, 'members');
  const request = await access.lock(context, { id });
  await requireSuccessor(context, request.userId);
  await eraseMember(context, request, decisions);
  return access.reread(context, { id });
};

/** Runs a day before the deadline, so that it is met even after a night of downtime. */
export async function completeDueDeletions(outer: Scope): Promise<void> {
  for (const request of await openRequestsBefore(
    outer,
    new Date(trustedNow(outer).getTime() - (DELETION_DEADLINE_DAYS - 1) * DAY_MS),
  )) {
    await step(outer, async (scope) => {
      await takeTurn(scope, 'members');
      const current = await findDeletionRequest(scope, request.id);
      if (current?.status === 'received' && !current.needsSuccessor) await eraseMember(scope, current);
    });
  }
}
