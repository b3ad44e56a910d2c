import { formatDay } from '@corporate-car/domain/dates';
import { documentEndpoints, documentName, type Document, type OwnerType } from '@corporate-car/domain/documents';
import type { ArgsOf } from '@corporate-car/domain/endpoint';
import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { readEveryPage } from '../../api/calls';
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
    save: async (values, { send }): Promise<void> => {
      // Saved without knowing what is on file, it would leave the old record reminding beside the new one.
      const old =
        alike && values.renews && (onFile.data?.items ?? (await readEveryPage(documentEndpoints.list, alike))).at(-1);
      await (old ? send(documentEndpoints.renew, { ...values, id: old.id }) : send(documentEndpoints.create, values));
      finish(old ? `Saved as the renewal of ${old.number}` : 'Document saved');
    },
  });
  const { ownerType, ownerId, type } = form.values;
  const alike: ArgsOf<typeof documentEndpoints.list> | null =
    ownerId && type !== 'other' ? { ownerId, type, renewable: true } : null;
  const onFile = useRead(documentEndpoints.list, alike);
  const existing = onFile.data?.items.at(-1);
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
            hint="The old record stays as history, and stops reminding."
          />
        </Banner>
      )}
      <TermFields field={form.field} type={type} />
    </FormScreen>
  );
}
