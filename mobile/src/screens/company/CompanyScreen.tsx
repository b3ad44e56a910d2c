import { companyEndpoints } from '@corporate-car/domain/companies';
import { DOCUMENT_NAMES, USUAL_TYPES } from '@corporate-car/domain/documents';
import { counted } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { write } from '../../api/calls';
import { SmallButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { choicesOf } from '../../components/Chips';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useForm, valuesOf } from '../../components/form/useForm';
import { showDone } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { CompanyFields } from './CompanyFields';

async function runReminders(): Promise<void> {
  const { sent } = await write(companyEndpoints.runReminders, undefined);
  showDone(sent > 0 ? `${counted(sent, 'reminder')} sent` : 'Nothing was due');
}

export function CompanyScreen(): ReactNode {
  const form = useForm({
    defaults: valuesOf(
      useAccount().company,
      'name',
      'currency',
      'timeZone',
      'dutyNumber',
      'emergencyNumber',
      'requiredVehicleDocuments',
      'requiredDriverDocuments',
    ),
    save: (_values, { send, changes }) => send(companyEndpoints.update, changes).then(() => finish('Settings saved')),
  });
  const reminders = (
    <Section icon="alarm" title="Reminders" subtitle="They go out by themselves each day, from 08:00.">
      <SmallButton label="Run reminders now" onPress={runReminders} />
    </Section>
  );
  return (
    <FormScreen title="Company" form={form} after={reminders}>
      <Section icon="business" title="Settings">
        <CompanyFields field={form.field} />
        <TextField {...form.field('emergencyNumber', 'Emergency number')} kind="phone" />
      </Section>
      <Section icon="document-text" title="Required documents" subtitle="One that is not on file shows as missing.">
        <ChoiceField
          {...form.field('requiredVehicleDocuments', 'Each vehicle')}
          choices={choicesOf(USUAL_TYPES.vehicle, DOCUMENT_NAMES)}
        />
        <ChoiceField
          {...form.field('requiredDriverDocuments', 'Each driver')}
          choices={choicesOf(USUAL_TYPES.driver, DOCUMENT_NAMES)}
        />
      </Section>
    </FormScreen>
  );
}
