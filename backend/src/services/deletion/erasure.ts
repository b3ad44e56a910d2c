import { DELETED_USER } from '@corporate-car/domain/deletionRequests';
import { TOPICS } from '@corporate-car/domain/events';
import { ROLES } from '@corporate-car/domain/members';
import type { Scope } from '../../context';
import { recordErasure } from '../../repositories/deletionRequests';
import { deletePersonalRecords, strikeMentions } from '../../repositories/erasure';
import { findMember, users } from '../../repositories/members';
import { detach, discardUnused } from '../media/attachments';
import { endAccess } from '../members/members';
import { changed } from '../shared/live';
import { mentionsOf } from './mentions';

/** Deletes what is the member's own, and takes their name out of the records that the company keeps. */
export async function eraseMember(
  scope: Scope,
  { userId, requestedAt }: { userId: string; requestedAt: string },
): Promise<void> {
  const member = await findMember(scope, userId);
  if (!member?.email) return;
  await endAccess(scope, userId);
  await detach(scope, await deletePersonalRecords(scope, userId));
  await discardUnused(scope, { uploaderId: userId });
  await strikeMentions(scope, userId, mentionsOf(member));
  await users.update(scope, userId, { email: null, displayName: DELETED_USER, phone: null, notifPrefs: {} });
  await recordErasure(scope, userId, requestedAt);
  for (const topic of TOPICS) changed(scope, topic, { roles: ROLES.filter((role) => role !== 'driver') });
}
