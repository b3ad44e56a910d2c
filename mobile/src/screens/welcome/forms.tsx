import { accountEndpoints } from '@corporate-car/domain/accounts';
import type { Endpoint } from '@corporate-car/domain/endpoint';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import type { Send } from '../../components/form/attempts';
import { Submit } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { orBlank, useForm, type Unchecked } from '../../components/form/useForm';
import { deviceZone } from '../../hooks/useAccount';
import { CompanyFields } from '../company/CompanyFields';

interface Props {
  code: string | null;
  enter: <E extends Endpoint>(send: Send, endpoint: E, args: Unchecked<E>) => Promise<void>;
}

const blank = orBlank<string>();

export function SignInForm({ enter }: Props): ReactNode {
  const form = useForm({
    defaults: { email: blank, password: blank },
    save: (values, { send }) => enter(send, accountEndpoints.signIn, values),
  });
  return (
    <Section icon="log-in" title="Sign in">
      <TextField {...form.field('email', 'E-mail')} kind="email" />
      <TextField {...form.field('password', 'Password')} kind="password" />
      <Submit form={form} action="Sign in" />
    </Section>
  );
}

export function InviteForm({ code, enter }: Props): ReactNode {
  const form = useForm({
    defaults: { code, displayName: blank, password: blank },
    save: (values, { send }) => enter(send, accountEndpoints.acceptInvite, values),
  });
  return (
    <Section icon="mail-open" title="Join your company">
      <TextField {...form.field('code', 'Invite code')} kind="code" />
      <TextField {...form.field('displayName', 'Your name')} kind="name" />
      <TextField {...form.field('password', 'Password')} kind="newPassword" />
      <Submit form={form} action="Join" />
    </Section>
  );
}

export function ResetForm({ code, enter }: Props): ReactNode {
  const form = useForm({
    defaults: { code, password: blank },
    save: (values, { send }) => enter(send, accountEndpoints.resetPassword, values),
  });
  return (
    <Section icon="key" title="Set a new password" subtitle="Ask your manager for a reset code.">
      <TextField {...form.field('code', 'Reset code')} kind="code" />
      <TextField {...form.field('password', 'New password')} kind="newPassword" />
      <Submit form={form} action="Set password" />
    </Section>
  );
}

export function CreateCompanyForm({ code, enter }: Props): ReactNode {
  const form = useForm({
    defaults: {
      name: blank,
      currency: getLocales()[0]?.currencyCode ?? 'EUR',
      timeZone: deviceZone(),
      dutyNumber: blank,
      displayName: blank,
      email: blank,
      password: blank,
      setupCode: code,
    },
    save: (values, { send }) => enter(send, accountEndpoints.createCompany, values),
  });
  return (
    <Section icon="business" title="Create company" subtitle="You become its admin.">
      <CompanyFields field={form.field} />
      <TextField {...form.field('displayName', 'Your name')} kind="name" />
      <TextField {...form.field('email', 'E-mail')} kind="email" />
      <TextField {...form.field('password', 'Password')} kind="newPassword" />
      <TextField
        {...form.field('setupCode', 'Setup code')}
        kind="code"
        hint="It is in the address that the server prints when it starts."
      />
      <Submit form={form} action="Create company" />
    </Section>
  );
}
