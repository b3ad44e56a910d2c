import {
  DOCUMENT_NAMES,
  mayBeOpenEnded,
  USUAL_TYPES,
  type DocumentType,
  type OwnerType,
} from '@corporate-car/domain/documents';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { choicesOf } from '../../components/Chips';
import { ChoiceField, FileField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { TextField } from '../../components/form/TextFields';
import type { Fields } from '../../components/form/useForm';

export function TypeFields({
  field,
  ownerType,
  type,
}: Fields<'type' | 'title'> & { ownerType: OwnerType; type: DocumentType }): ReactNode {
  return (
    <>
      <ChoiceField
        {...field('type', 'Type')}
        choices={choicesOf(uniq([...USUAL_TYPES[ownerType], type]), DOCUMENT_NAMES)}
      />
      <TextField
        {...field('title', type === 'other' ? 'Title' : 'Title (optional)')}
        hint={type === 'insurance' ? 'To tell two policies apart, such as Liability and Breakdown.' : undefined}
      />
    </>
  );
}

export function TermFields({
  field,
  type,
  numberHint,
}: Fields<'number' | 'issuedOn' | 'validFrom' | 'expiresOn' | 'scanPath'> & {
  type: DocumentType;
  numberHint?: string;
}): ReactNode {
  const openEnded = mayBeOpenEnded(type);
  return (
    <Section icon="calendar" title="Validity">
      <TextField {...field('number', 'Number')} kind="code" icon="barcode-outline" hint={numberHint} />
      <DateField {...field('issuedOn', 'Issue date')} />
      <DateField
        {...field('validFrom', 'Valid from (optional)')}
        clearable
        hint="If cover does not start on the issue date."
      />
      <DateField
        {...field('expiresOn', 'Expiry date')}
        clearable={openEnded}
        hint={openEnded ? 'Leave it blank if it does not expire.' : 'The last day on which it is valid.'}
      />
      <FileField {...field('scanPath', 'Scan (optional)')} />
    </Section>
  );
}
