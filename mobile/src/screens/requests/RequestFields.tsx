import type { ReactNode } from 'react';
import { choicesOf } from '../../components/Chips';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateFields';
import { NumberField, TextField } from '../../components/form/TextFields';
import type { Fields } from '../../components/form/useForm';

export function RequestFields({ field }: Fields<'type' | 'description' | 'preferredDate' | 'odometerKm'>): ReactNode {
  return (
    <>
      <ChoiceField {...field('type', 'Type')} choices={choicesOf(['maintenance', 'repair'])} />
      <TextField {...field('description', 'Description')} kind="long" />
      <DateField {...field('preferredDate', 'Preferred date')} />
      <NumberField {...field('odometerKm', 'Odometer (km)')} />
    </>
  );
}
