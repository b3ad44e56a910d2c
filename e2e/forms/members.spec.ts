import { day } from '../support/fleet';
import { member, PASSWORD } from '../support/member';
import { formCase, unique } from './harness';

const newEmail = () => `${unique().toLowerCase()}@example.com`;
const invite = ({ admin }, email = newEmail()) => admin.api('/members', { email, role: 'driver' });
const newcomer = async (world, displayName = `Member ${unique()}`) =>
  member(world.server, '/auth/invite', { code: (await invite(world)).inviteCode, displayName });

const [FIRST, SECOND] = ['the first password', 'the second password'];

/** Which of the two passwords signs in, and as whom. */
async function signsIn({ server }, email) {
  for (const password of [FIRST, SECOND]) {
    const who = await member(server, '/auth/login', { email, password }).catch(() => undefined);
    if (who) return { password, displayName: who.displayName };
  }
}

formCase('Profile', 'ProfileScreen', async (world) => {
  const who = await newcomer(world, 'Before');
  return {
    who,
    path: '/profile',
    fill: { Phone: '030 23125 111' },
    says: 'Profile saved',
    stored: () => who.api('/me'),
    saved: { displayName: 'Before', phone: '030 23125 111' },
    edit: { fill: { Phone: '030 23125 222' }, stored: { displayName: 'Before', phone: '030 23125 222' } },
    meanwhile: {
      change: () => who.api('/me', { displayName: 'Renamed' }, 'PATCH'),
      shows: 'Changed meanwhile: Name',
      stored: { displayName: 'Renamed', phone: '030 23125 111' },
    },
  };
});

formCase('Change password', 'PasswordScreen', async (world) => {
  const who = await newcomer(world);
  return {
    who,
    path: '/profile/password',
    fill: { 'Current password': PASSWORD, 'New password': FIRST },
    says: 'Password changed',
    stored: () => signsIn(world, who.email),
    saved: { password: FIRST },
    edit: { fill: { 'New password': SECOND } },
  };
});

formCase('Invite', 'InviteSomeone', async ({ admin }) => {
  const email = newEmail();
  return {
    who: 'admin',
    path: '/members/invite',
    fill: { 'E-mail': email },
    action: 'Create invite',
    says: `Give it to ${email}`,
    stored: async () => (await admin.api(`/members?q=${email}`)).items,
    saved: [{ role: 'driver' }],
    edit: { fill: (app) => app.choose('Support'), stored: [{ role: 'support' }] },
  };
});

formCase('Change role', null, async (world) => {
  const { id } = await newcomer(world);
  return {
    who: 'admin',
    path: `/members/${id}`,
    action: (app) => app.choose('Support'),
    confirm: 'Change role',
    says: 'Role changed to support',
    stored: () => world.admin.api(`/members/${id}`),
    saved: { role: 'support' },
  };
});

formCase('Erase', 'ErasureForm', async (world) => {
  const name = `Leaver${unique()}`;
  const { id } = await (await newcomer(world, name)).api('/deletion-requests', {});
  const cost = { vehicleId: world.vehicleId, date: day(0), category: 'other', amountMinor: 100 };
  const expense = await world.admin.api('/expenses', { ...cost, note: `For ${name}` });
  return {
    who: 'admin',
    path: `/deletion-requests/${id}`,
    fill: (app) => app.screen.getByRole('checkbox').click(),
    action: 'Erase now',
    confirm: 'Erase for good',
    says: 'Data erased',
    stored: async () => [
      await world.admin.api(`/deletion-requests/${id}`),
      await world.admin.api(`/expenses/${expense.id}`),
    ],
    saved: [{ status: 'done', needsReview: false }, { note: 'For Deleted user' }],
  };
});

formCase('Sign in', 'SignInForm', async (world) => {
  const [first, second] = [await newcomer(world), await newcomer(world)];
  return {
    who: { server: world.server },
    path: '/',
    fill: { 'E-mail': first.email, Password: PASSWORD },
    action: 'Sign in',
    says: first.displayName,
    stored: () => first.api('/me'),
    saved: { id: first.id },
    edit: { fill: { 'E-mail': second.email }, says: second.displayName, stored: { id: first.id } },
  };
});

formCase('Join', 'InviteForm', async (world) => {
  const { email, inviteCode } = await invite(world);
  return {
    who: { server: world.server },
    path: `/sign-in?invite=${inviteCode}`,
    fill: { 'Your name': 'Newcomer', Password: FIRST },
    action: 'Join',
    says: 'Newcomer',
    stored: () => signsIn(world, email),
    saved: { password: FIRST, displayName: 'Newcomer' },
    edit: { fill: { Password: SECOND } },
  };
});

formCase('Set a new password', 'ResetForm', async (world) => {
  const { id, email, displayName } = await newcomer(world);
  const { resetCode } = await world.admin.api(`/members/${id}/reset-code`, {});
  return {
    who: { server: world.server },
    path: `/sign-in?reset=${resetCode}`,
    fill: { 'New password': FIRST },
    action: 'Set password',
    says: displayName,
    stored: () => signsIn(world, email),
    saved: { password: FIRST },
    edit: { fill: { 'New password': SECOND } },
  };
});

formCase('Create company', 'CreateCompanyForm', async (world) => {
  const email = newEmail();
  return {
    who: { server: world.server },
    path: `/sign-in?setupCode=${await world.server.setupCode()}`,
    fill: {
      'Company name': 'Second fleet',
      'Duty number': '030 23125 100',
      'Your name': 'Founder',
      'E-mail': email,
      Password: FIRST,
    },
    action: 'Create company',
    says: 'Second fleet',
    stored: () => signsIn(world, email),
    saved: { password: FIRST, displayName: 'Founder' },
    edit: { fill: { 'Your name': 'Somebody else' } },
  };
});
