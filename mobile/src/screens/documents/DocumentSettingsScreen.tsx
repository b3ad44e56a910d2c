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
import { useForm, valuesOf } from '../../components/form/useForm';
import { showDone } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';

async function runReminders(): Promise<void> {
  const { sent } = await write(companyEndpoints.runReminders, undefined);
  showDone(sent > 0 ? `${counted(sent, 'reminder')} sent` : 'Nothing was due');
}

export function DocumentSettingsScreen(): ReactNode {
  const form = useForm({
    defaults: valuesOf(useAccount().company, 'requiredVehicleDocuments', 'requiredDriverDocuments'),
    save: (_values, { send, changes }) =>
      send(companyEndpoints.requireDocuments, changes).then(() => finish('Required documents saved')),
  });
  const reminders = (
    <Section icon="alarm" title="Reminders" subtitle="They go out by themselves each day, from 08:00.">
      <SmallButton label="Run reminders now" onPress={runReminders} />
    </Section>
  );
  return (
    <FormScreen title="Document settings" form={form} after={reminders}>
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
