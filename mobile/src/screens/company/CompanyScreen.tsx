import { companyEndpoints } from '@corporate-car/domain/companies';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useForm, valuesOf } from '../../components/form/useForm';
import { useAccount } from '../../hooks/useAccount';
import { CompanyFields } from './CompanyFields';

export function CompanyScreen(): ReactNode {
  const form = useForm({
    defaults: valuesOf(useAccount().company, 'name', 'currency', 'timeZone', 'dutyNumber', 'emergencyNumber'),
    save: (_values, { send, changes }) => send(companyEndpoints.update, changes).then(() => finish('Settings saved')),
  });
  return (
    <FormScreen title="Company" form={form}>
      <Section icon="business" title="Settings">
        <CompanyFields field={form.field} />
        <TextField {...form.field('emergencyNumber', 'Emergency number')} kind="phone" />
      </Section>
    </FormScreen>
  );
}
