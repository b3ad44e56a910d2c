import * as z from 'zod';
import { companySchema, companySettings } from './companies';
import { endpoint } from './endpoint';
import * as field from './fields';
import { role } from './members';
import { notifPrefsSchema } from './notifications';

const typedPassword = z.string().min(1, 'Fill this in.').max(200, 'Use at most 200 characters.');
const newPassword = z.string().min(10, 'Use at least 10 characters.').max(200, 'Use at most 200 characters.');
const displayName = field.text(1, 100);
const code = field.text(1, 100);
const refreshBody = z.object({ refreshToken: field.text(1, 200) });

const userSchema = z
  .object({
    id: field.id,
    companyId: field.id,
    role,
    email: z.string(),
    displayName: z.string(),
    phone: z.string().nullable(),
    notifPrefs: notifPrefsSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

const signInSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema, company: companySchema })
  .meta({ id: 'SignIn' });
export type SignIn = z.infer<typeof signInSchema>;

export const accountEndpoints = {
  createCompany: endpoint({
    method: 'POST',
    path: '/companies',
    summary: 'Create a company and its first admin, with a setup code from the server’s operator',
    body: companySettings
      .pick({ name: true, currency: true, timeZone: true, dutyNumber: true })
      .extend({ displayName, email: field.email, password: newPassword, setupCode: code }),
    response: signInSchema,
    creates: true,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    body: z.object({ email: field.email, password: typedPassword }),
    response: signInSchema,
  }),
  acceptInvite: endpoint({
    method: 'POST',
    path: '/auth/invite',
    summary: 'Accept an invite and sign in',
    body: z.object({ code, displayName, password: newPassword }),
    response: signInSchema,
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password with a reset code, end other sign-ins, and sign in',
    body: z.object({ code, password: newPassword }),
    response: signInSchema,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair. The old one works until its successor is used',
    body: refreshBody,
    response: signInSchema,
  }),
  signOut: endpoint({ method: 'POST', path: '/auth/logout', summary: 'End this sign-in', body: refreshBody }),
  me: endpoint({ method: 'GET', path: '/me', summary: 'Your profile', response: userSchema }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, phone or notification switches',
    body: z.object({ displayName, phone: field.phone.nullable(), notifPrefs: notifPrefsSchema }).partial(),
    response: userSchema,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password and end your other sign-ins',
    body: z.object({ currentPassword: typedPassword, password: newPassword }),
  }),
};
