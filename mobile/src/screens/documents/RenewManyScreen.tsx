import { formatDay } from '@corporate-car/domain/dates';
import {
  DOCUMENT_NAMES,
  documentEndpoints,
  kindOf,
  USUAL_TYPES,
  type Document,
  type DocumentType,
} from '@corporate-car/domain/documents';
import { gapAfter, nextTerm } from '@corporate-car/domain/validity';
import { plateWithoutSpaces } from '@corporate-car/domain/vehicles';
import { counted } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { readEveryPage } from '../../api/calls';
import { asFailure, type Failure } from '../../api/failure';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Card';
import { choicesOf, Filters } from '../../components/Chips';
import { useField } from '../../components/form/Field';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { Picker, type OptionList, type Picked } from '../../components/form/Picker';
import { orBlank, useForm, valuesOf, type FieldProps } from '../../components/form/useForm';
import { Screen } from '../../components/Screen';
import { EmptyState, Pending } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { useResolved } from '../../hooks/useResolved';
import { TermFields } from './TermFields';

function DocumentsField({ candidates, ...props }: FieldProps & { candidates: Document[] }): ReactNode {
  const field = useField<Picked>(props);
  const matching = (search: string): Document[] =>
    candidates.filter(({ ownerName, title, number }) =>
      plateWithoutSpaces([ownerName, title, number].join('')).includes(plateWithoutSpaces(search)),
    );
  const useOptions = (search: string): OptionList => ({
    data: matching(search).map(({ id, ownerName, title, number, expiresOn }) => ({
      id,
      label: ownerName,
      detail: [title, number, expiresOn && `until ${formatDay(expiresOn)}`].filter(Boolean).join(' · '),
    })),
    failure: undefined,
    reload: async () => {},
  });
  return (
    <Picker
      field={field}
      icon="car-outline"
      summary={`${[field.value].flat().length} of ${candidates.length}`}
      useOptions={useOptions}
      everyId={async (search) => matching(search).map(({ id }) => id)}
    />
  );
}

function TypeFilter(props: { value: DocumentType; onChange: (type: DocumentType) => void }): ReactNode {
  return <Filters label="Type" choices={choicesOf(USUAL_TYPES.vehicle, DOCUMENT_NAMES)} {...props} />;
}

function RenewMany({
  candidates,
  first,
  onType,
}: {
  candidates: Document[];
  first: Document;
  onType: (type: DocumentType) => void;
}): ReactNode {
  const form = useForm({
    file: 'scanPath',
    defaults: {
      ...valuesOf(nextTerm(first, useAccount().today), 'issuedOn', 'validFrom', 'expiresOn'),
      documentIds: candidates
        .filter((each) => each.expiresOn === first.expiresOn && kindOf(each) === kindOf(first))
        .map(({ id }) => id),
      number: orBlank<string>(),
      scanPath: orBlank<string>(),
    },
    save: async (values, { send }) => {
      const { renewed, skipped } = await send(documentEndpoints.renewMany, values);
      finish(
        `${counted(renewed, 'document')} renewed${skipped > 0 ? `, ${skipped.toLocaleString()} already renewed, retired or changed` : ''}`,
      );
    },
  });
  const { documentIds, validFrom, issuedOn } = form.values;
  const chosen = new Set(documentIds);
  const gaps = candidates.filter(
    (document) => chosen.has(document.id) && gapAfter({ ...document, successorFrom: validFrom ?? issuedOn }),
  ).length;
  async function changeType(type: DocumentType): Promise<void> {
    if (type !== first.type && (await form.mayDiscard())) onType(type);
  }
  return (
    <FormScreen
      title="Renew many"
      form={form}
      action={`Renew ${counted(chosen.size, 'document')}`}
      progress={{ name: 'renewals', doing: 'Renewing' }}
    >
      <TypeFilter value={first.type} onChange={changeType} />
      <Section icon="copy" title="What to renew">
        <DocumentsField
          {...form.field('documentIds', 'Vehicles')}
          candidates={candidates}
          hint="Those that run out first are ticked to begin with."
        />
      </Section>
      <TermFields field={form.field} type={first.type} numberHint="Left blank, each keeps its own." />
      {gaps > 0 && (
        <Banner
          tone="caution"
          icon="remove-circle"
          title={`${counted(gaps, 'vehicle')} would have a gap in cover`}
          text="Their documents end before the new ones start."
        />
      )}
    </FormScreen>
  );
}

export function RenewManyScreen(): ReactNode {
  const [asked, ask] = useState({ type: 'insurance' as DocumentType });
  const { candidates, failure } =
    useResolved<{ candidates?: Document[]; failure?: Failure }>(asked, () =>
      readEveryPage(documentEndpoints.list, { ...asked, ownerType: 'vehicle', renewable: true }).then(
        (found) => ({ candidates: found }),
        (error: unknown) => ({ failure: asFailure(error) }),
      ),
    ) ?? {};
  const onType = (type: DocumentType): void => ask({ type });
  if (candidates?.[0]) return <RenewMany candidates={candidates} first={candidates[0]} onType={onType} />;
  return (
    <Screen title="Renew many">
      <TypeFilter value={asked.type} onChange={onType} />
      {candidates ? (
        <EmptyState
          icon="document-text-outline"
          title="Nothing to renew"
          hint="No vehicle has a document of this type."
        />
      ) : (
        <Pending reading={{ data: candidates, failure, reload: async () => ask({ ...asked }) }} />
      )}
    </Screen>
  );
}
