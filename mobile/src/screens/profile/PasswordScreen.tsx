import { accountEndpoints } from '@corporate-car/domain/accounts';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { orBlank, useForm } from '../../components/form/useForm';

export function PasswordScreen(): ReactNode {
  const form = useForm({
    defaults: { currentPassword: orBlank<string>(), password: orBlank<string>() },
    save: (values, { send }) => send(accountEndpoints.changePassword, values).then(() => finish('Password changed')),
  });
  return (
    <FormScreen title="Change password" form={form}>
      <Section icon="lock-closed" title="Password" subtitle="Your other devices will be signed out.">
        <TextField {...form.field('currentPassword', 'Current password')} kind="password" />
        <TextField {...form.field('password', 'New password')} kind="newPassword" />
      </Section>
    </FormScreen>
  );
}
