import { wallTime } from '@corporate-car/domain/dates';
import { incidentEndpoints, type Incident } from '@corporate-car/domain/incidents';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { AddOrEdit } from '../../components/form/AddOrEdit';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { useForm, valuesOf } from '../../components/form/useForm';
import { useAccount } from '../../hooks/useAccount';
import { instantOf, NO_ACCIDENT, REPORT_FIELDS, ReportFields } from './ReportFields';

const TITLE = 'Correct report';

function CorrectReport({ incident }: { incident: Incident }): ReactNode {
  const { timeZone } = useAccount().company;
  const form = useForm({
    record: incident,
    defaults: { ...valuesOf(incident, ...REPORT_FIELDS), occurredAt: wallTime(incident.occurredAt, timeZone) },
    amend: 'again',
    save: async ({ occurredAt }, { send, changes }) => {
      const answer = await send(incidentEndpoints.correct, {
        ...changes,
        ...('occurredAt' in changes && { occurredAt: instantOf(occurredAt, incident.occurredAt, timeZone) }),
        ...(changes.kind === 'technical' && NO_ACCIDENT),
        id: incident.id,
      });
      finish('Report saved', answer);
    },
  });
  return (
    <FormScreen title={TITLE} form={form}>
      <Section icon="warning" title="What happened">
        <ReportFields field={form.field} accident={form.values.kind === 'accident'} />
      </Section>
    </FormScreen>
  );
}

export const CorrectReportScreen = (): ReactNode => (
  <AddOrEdit
    title={TITLE}
    endpoint={incidentEndpoints.get}
    form={(incident) => incident && <CorrectReport incident={incident} />}
  />
);
