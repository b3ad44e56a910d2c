import type { accountEndpoints as api } from '@corporate-car/domain/accounts';
import { changeProfile } from '../../repositories/members';
import { memberChanged } from '../members/members';
import { changed } from '../shared/live';
import type { Service } from '../shared/service';
import { profileOf } from './sessions';

export const getProfile: Service<typeof api.me> = async ({ actor }) => profileOf(actor);

export const updateProfile: Service<typeof api.updateMe> = async (context, input) => {
  const { actor } = context;
  const profile = await changeProfile(context, input);
  if (input.displayName !== undefined || input.phone !== undefined) await memberChanged(context, actor.id);
  changed(context, 'me', { roles: [], userIds: [actor.id] });
  return { ...profileOf(actor), ...profile };
};
