import { deletionRequestEndpoints as deletion } from '@corporate-car/domain/deletionRequests';
import { ADMINS, EVERYONE, MANAGERS, memberEndpoints as api } from '@corporate-car/domain/members';
import * as deletions from '../services/deletion/requests';
import { invite, inviteRecall } from '../services/members/invites';
import * as members from '../services/members/members';
import { AFRESH } from '../services/shared/attempts';
import { route } from './route';

export const memberRoutes = [
  route(api.list, MANAGERS, members.listMembers),
  route(api.get, MANAGERS, members.getMember),
  route(api.invite, MANAGERS, invite, { recall: inviteRecall }),
  route(api.changeRole, ADMINS, members.changeRole),
  route(api.remove, MANAGERS, members.removeMember),
  route(api.issueResetCode, MANAGERS, members.issueResetCode, { recall: AFRESH }),

  route(deletion.list, EVERYONE, deletions.listDeletionRequests),
  route(deletion.get, EVERYONE, deletions.getDeletionRequest),
  route(deletion.create, EVERYONE, deletions.requestDeletion),
  route(deletion.mentions, ADMINS, deletions.listMentions),
  route(deletion.complete, ADMINS, deletions.completeDeletion, { long: true }),
];
