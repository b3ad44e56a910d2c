import { documentEndpoints, type Document } from '@corporate-car/domain/documents';
import { describeGap, gapAfter, nextTerm } from '@corporate-car/domain/validity';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Card';
import { DeniedScreen } from '../../components/DeniedScreen';
import { ToggleField } from '../../components/form/ChoiceFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { orBlank, useForm, valuesOf } from '../../components/form/useForm';
import { PendingScreen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useKept } from '../../hooks/useKept';
import { useParams } from '../../navigation/go';
import { DocumentCard, mayWrite } from './DocumentCard';
import { TermFields, TypeFields } from './TermFields';

function EditDocument({ document }: { document: Document }): ReactNode {
  const form = useForm({
    record: document,
    file: 'scanPath',
    defaults: {
      ...valuesOf(document, 'title', 'number', 'issuedOn', 'expiresOn', 'scanPath'),
      type: document.type,
      renews: document.renews !== false,
      validFrom: document.validFrom === document.issuedOn ? null : document.validFrom,
    },
    save: (_values, { send, changes }) =>
      send(documentEndpoints.update, { ...changes, id: document.id }).then(() => finish('Document saved')),
  });
  return (
    <FormScreen title="Edit document" form={form}>
      <Section
        icon="document-text"
        title={document.ownerName}
        subtitle="Editing fixes a mistake. For a new term, use Renew."
      >
        {useAccount().manager && (
          <TypeFields field={form.field} ownerType={document.ownerType} type={form.values.type} />
        )}
        {(document.predecessorId || document.renews === false) && (
          <ToggleField
            {...form.field('renews', 'It renews an earlier one')}
            hint="Switch this off if it is a second document, to be watched beside the other."
          />
        )}
      </Section>
      <TermFields field={form.field} type={form.values.type} />
    </FormScreen>
  );
}

function RenewDocument({ document }: { document: Document }): ReactNode {
  const form = useForm({
    file: 'scanPath',
    defaults: {
      ...valuesOf(nextTerm(document, useAccount().today), 'issuedOn', 'validFrom', 'expiresOn'),
      number: document.number,
      scanPath: orBlank<string>(),
    },
    save: (values, { send }) =>
      send(documentEndpoints.renew, { ...values, id: document.id }).then(() => finish('Renewed')),
    amend: (_values, { send, changes, id }) =>
      send(documentEndpoints.update, { ...changes, id }).then(() => finish('Renewed')),
  });
  const gap = gapAfter({ ...document, successorFrom: form.values.validFrom ?? form.values.issuedOn });
  return (
    <FormScreen title="Renew" form={form} action="Renew">
      <DocumentCard document={document} whole />
      <TermFields field={form.field} type={document.type} />
      {gap && (
        <Banner
          tone="caution"
          icon="remove-circle"
          title={describeGap(gap)}
          text="The new one does not start on the day after the old one ends."
        />
      )}
    </FormScreen>
  );
}

export function DocumentStepScreen(): ReactNode {
  const [{ id, step }] = useParams('DocumentStep');
  const reading = useRead(documentEndpoints.get, { id });
  const document = useKept(reading.data, id);
  const account = useAccount();
  if (document && !mayWrite(account, document)) return <DeniedScreen />;
  const StepForm = step === 'renew' ? RenewDocument : EditDocument;
  return document ? <StepForm document={document} /> : <PendingScreen title="Document" reading={reading} />;
}
