import { incidentEndpoints, statusesAfter, type Incident } from '@corporate-car/domain/incidents';
import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { choicesOf } from '../../components/Chips';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { Submit } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useForm } from '../../components/form/useForm';
import { showDone } from '../../components/Toasts';

/** It stays while it holds a typed resolution, even once another manager has resolved the report. */
export function StatusForm({ incident }: { incident: Incident }): ReactNode {
  const ahead = statusesAfter(incident.status);
  const [next = 'resolved'] = ahead;
  const form = useForm({
    record: incident,
    defaults: { status: next, resolution: incident.resolution },
    amend: 'again',
    save: async ({ status, resolution }, { send }) => {
      const answer = await send(incidentEndpoints.update, {
        id: incident.id,
        status,
        ...(status === 'resolved' && { resolution }),
      });
      showDone(`Report ${sentenceCase(answer.status).toLowerCase()}`, answer);
    },
  });
  const resolved = ahead.length === 0;
  if (resolved && !(form.unsaved && form.values.status === 'resolved')) return null;
  return (
    <Section icon="flag" title={resolved ? 'Already resolved' : 'Next step'}>
      {/* Its default is the next step, which a note would pass off as the report's new status. */}
      {!resolved && <ChoiceField {...form.field('status', 'Status')} note={undefined} choices={choicesOf(ahead)} />}
      {form.values.status === 'resolved' && <TextField {...form.field('resolution', 'Resolution')} kind="long" />}
      <Submit form={form} action={resolved ? 'Replace resolution' : 'Set status'} />
    </Section>
  );
}
