import type { ReactNode } from 'react';
import { TextField } from '../../components/form/TextFields';
import type { Fields } from '../../components/form/useForm';
import { TimeZoneField } from './TimeZoneField';

export function CompanyFields({ field }: Fields<'name' | 'currency' | 'timeZone' | 'dutyNumber'>): ReactNode {
  return (
    <>
      <TextField {...field('name', 'Company name')} icon="business-outline" />
      <TextField
        {...field('currency', 'Currency')}
        kind="code"
        icon="cash-outline"
        hint="Its ISO code, such as EUR. It is fixed once an amount has been recorded."
      />
      <TimeZoneField {...field('timeZone', 'Time zone')} />
      <TextField
        {...field('dutyNumber', 'Duty number')}
        kind="phone"
        hint="A phone that someone always answers. Drivers call or text it when nobody has seen their accident report."
      />
    </>
  );
}
