import { formatDay } from '@corporate-car/domain/dates';
import {
  documentEndpoints,
  documentName,
  type Document,
  type DocumentType,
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
import { useAccount } from '../../hooks/useAccount';
import { useParams } from '../../navigation/go';
import { TermFields, TypeFields } from './TermFields';

export function NewDocumentScreen(): ReactNode {
  const [params] = useParams('NewDocument');
  const { manager, user } = useAccount();
  const start: Partial<Document> = manager ? params : { ownerType: 'driver', ownerId: user.id };
  const usualFor = (ownerType?: OwnerType): DocumentType => (ownerType === 'driver' ? 'license' : 'insurance');
  const form = useForm({
    file: 'scanPath',
    defaults: {
      ...valuesOf(start, 'ownerId', 'title', 'number', 'issuedOn', 'validFrom', 'expiresOn', 'scanPath'),
      ownerType: start.ownerType ?? 'vehicle',
      type: start.type ?? usualFor(start.ownerType),
      renews: true,
    },
    save: async (values, { send }): Promise<void> => {
      await (existing && values.renews
        ? send(documentEndpoints.renew, { ...values, id: existing.id })
        : send(documentEndpoints.create, values));
      finish('Document saved');
    },
  });
  const { ownerType, ownerId, type } = form.values;
  const existing: Document | undefined = useRead(
    documentEndpoints.list,
    ownerId && type !== 'other' ? { ownerId, type, renewable: true } : null,
  ).data?.items.at(-1);
  const OwnerField = ownerType === 'vehicle' ? VehicleField : DriverField;

  return (
    <FormScreen title={manager ? 'Add document' : 'Add my licence'} form={form}>
      {manager && (
        <Section icon="document-text" title="Document">
          <Filters
            label="Belongs to"
            choices={choicesOf<OwnerType>(['vehicle', 'driver'])}
            value={ownerType}
            onChange={(chosen) => form.set({ ownerType: chosen, ownerId: null, type: usualFor(chosen) })}
          />
          <OwnerField {...form.field('ownerId', sentenceCase(ownerType))} />
          <TypeFields field={form.field} ownerType={ownerType} type={type} />
        </Section>
      )}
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
