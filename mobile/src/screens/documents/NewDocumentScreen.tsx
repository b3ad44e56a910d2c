import { formatDay } from '@corporate-car/domain/dates';
import {
  documentEndpoints,
  documentName,
  kindOf,
  type Document,
  type OwnerType,
} from '@corporate-car/domain/documents';
import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Card';
import { choicesOf, Filters } from '../../components/Chips';
import { ToggleField } from '../../components/form/ChoiceFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { DriverField, VehicleField } from '../../components/form/RecordFields';
import { useForm, valuesOf } from '../../components/form/useForm';
import { PendingPart } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { useParams } from '../../navigation/go';
import { firstTypeFor } from './DocumentCard';
import { TermFields, TypeFields } from './TermFields';

function outcomeOf({ predecessorId, successorId }: Document): string {
  if (successorId) return 'Saved as an earlier record';
  return predecessorId ? 'Saved as a renewal' : 'Document saved';
}

export function NewDocumentScreen(): ReactNode {
  const [params] = useParams('NewDocument');
  const { manager, user } = useAccount();
  const start: Partial<Document> = manager ? params : { ownerType: 'driver', ownerId: user.id };
  const form = useForm({
    file: 'scanPath',
    defaults: {
      ...valuesOf(start, 'ownerId', 'title', 'number', 'issuedOn', 'validFrom', 'expiresOn', 'scanPath'),
      ownerType: start.ownerType ?? 'vehicle',
      type: start.type ?? firstTypeFor(start.ownerType),
      renews: true,
    },
    save: async (values, { send }) => finish(outcomeOf(await send(documentEndpoints.create, values))),
    amend: async (_values, { send, changes, id }) =>
      finish(outcomeOf(await send(documentEndpoints.update, { ...changes, id }))),
    fixed: ['ownerType', 'ownerId'],
  });
  const { ownerType, ownerId, type, title, renews } = form.values;
  const onFile = useRead(documentEndpoints.list, ownerId ? { ownerId, type, renewable: true } : null);
  const kind = kindOf({ type, title: title?.trim() ?? null });
  // After an unanswered save, what is on file may be this very document.
  const existing =
    (!form.inDoubt || !renews) && onFile.data?.items.filter((document) => kindOf(document) === kind).at(-1);
  const OwnerField = ownerType === 'vehicle' ? VehicleField : DriverField;

  return (
    <FormScreen title={manager ? 'Add document' : 'Add my licence'} form={form}>
      {manager && (
        <Section icon="document-text" title="Document">
          <Filters
            label="Belongs to"
            choices={choicesOf<OwnerType>(['vehicle', 'driver'])}
            value={ownerType}
            onChange={(chosen) => form.set({ ownerType: chosen, ownerId: null, type: firstTypeFor(chosen) })}
          />
          <OwnerField {...form.field('ownerId', sentenceCase(ownerType))} />
          <TypeFields field={form.field} ownerType={ownerType} type={type} />
        </Section>
      )}
      <PendingPart reading={onFile} name="What is already on file" quiet />
      {existing && (
        <Banner
          tone="sky"
          icon="refresh"
          title={`${documentName(existing)} is already on file`}
          text={`${existing.number}${existing.expiresOn ? `, until ${formatDay(existing.expiresOn)}` : ''}`}
        >
          <ToggleField
            {...form.field('renews', 'Renew it with this one')}
            hint="The earlier of the two stays as history, and stops reminding. Switch this off to watch both."
          />
        </Banner>
      )}
      <TermFields field={form.field} type={type} />
    </FormScreen>
  );
}
