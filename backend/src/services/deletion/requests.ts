import { randomUUID } from 'node:crypto';
import { DAY_MS, dayIn, formatDay } from '@corporate-car/domain/dates';
import { DELETION_DEADLINE_DAYS, type deletionRequestEndpoints as api } from '@corporate-car/domain/deletionRequests';
import { atomically, type Scope } from '../../context';
import { takeTurn } from '../../repositories/companies';
import { findDeletionRequest, insertDeletionRequest, openRequestsBefore } from '../../repositories/deletionRequests';
import { isLastAdmin } from '../../repositories/members';
import { requireSuccessor } from '../members/members';
import { accessTo } from '../shared/access';
import { changed, notify } from '../shared/live';
import { Repeat, type Service } from '../shared/service';
import { eraseMember } from './erasure';

export { pageOfDeletionRequests as listDeletionRequests } from '../../repositories/deletionRequests';

const access = accessTo('deletion_requests', 'deletion request', findDeletionRequest);
export const getDeletionRequest = access.get;

export const requestDeletion: Service<typeof api.create> = async (context) => {
  const { actor, company } = context;
  const newId = randomUUID();
  const request = await access.reread(context, { id: await insertDeletionRequest(context, newId) });
  if (request.id !== newId) return new Repeat(request);
  await notify(context, {
    category: 'policy',
    title: 'Data deletion requested',
    body: `${actor.displayName}’s data is to be erased by ${formatDay(dayIn(request.dueAt, company.timeZone))}.`,
    refPath: '/deletion-requests',
    roles: ['admin'],
    exceptUserId: actor.id,
    aboutUserId: actor.id,
  });
  changed(context, 'deletionRequests', { roles: ['admin'], userIds: [actor.id] });
  return request;
};

export const completeDeletion: Service<typeof api.complete> = async (context, which) => {
  await takeTurn(context, 'members');
  const request = await access.lock(context, which);
  await requireSuccessor(context, request.userId);
  await eraseMember(context, request);
  return access.reread(context, which);
};

/** Runs a day before the deadline, so that it is met even after a night of downtime. */
export async function completeDueDeletions(outer: Scope): Promise<void> {
  for (const request of await openRequestsBefore(
    outer,
    new Date(outer.now.getTime() - (DELETION_DEADLINE_DAYS - 1) * DAY_MS),
  )) {
    await atomically(outer, async (scope) => {
      await takeTurn(scope, 'members');
      if (!(await isLastAdmin(scope, request.userId))) await eraseMember(scope, request);
    });
  }
}
