import { accountEndpoints as api } from '@corporate-car/domain/accounts';
import { companyEndpoints as company } from '@corporate-car/domain/companies';
import { ADMINS, EVERYONE } from '@corporate-car/domain/members';
import {
  acceptInvite,
  changedAlready,
  changePassword,
  resetPassword,
  signedInAgain,
  signIn,
} from '../services/accounts/credentials';
import { getProfile, updateProfile } from '../services/accounts/profile';
import { refresh, signOut } from '../services/accounts/sessions';
import { changeSettings, createCompany, getCompany } from '../services/companies';
import { AFRESH } from '../services/shared/attempts';
import { ANYBODY, route } from './route';

const withPassword = { ownTransactions: true, guessable: true } as const;

export const accountRoutes = [
  route(api.createCompany, ANYBODY, createCompany, { ...withPassword, recall: signedInAgain }),
  route(api.signIn, ANYBODY, signIn, { ...withPassword, recall: AFRESH }),
  route(api.acceptInvite, ANYBODY, acceptInvite, { ...withPassword, recall: signedInAgain }),
  route(api.resetPassword, ANYBODY, resetPassword, { ...withPassword, recall: signedInAgain }),
  route(api.refresh, ANYBODY, refresh, { ownTransactions: true, recall: AFRESH }),
  route(api.signOut, ANYBODY, signOut),
  route(api.me, EVERYONE, getProfile),
  route(api.updateMe, EVERYONE, updateProfile),
  route(api.changePassword, EVERYONE, changePassword, { ...withPassword, recall: changedAlready }),
  route(company.get, EVERYONE, getCompany),
  route(company.update, ADMINS, changeSettings, { long: true }),
];
