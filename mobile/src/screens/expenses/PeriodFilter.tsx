import { addDays, addMonths } from '@corporate-car/domain/dates';
import { isPeriod, NOT_A_PERIOD, type ExpenseFilter } from '@corporate-car/domain/expenses';
import { sentenceCase } from '@corporate-car/domain/words';
import { findKey } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { choicesOf, Filters } from '../../components/Chips';
import { DatePair } from '../../components/form/DateFields';
import { FieldError } from '../../components/form/Field';
import { useAccount } from '../../hooks/useAccount';

type Period = Pick<ExpenseFilter, 'from' | 'to'>;

const OWN_DATES = 'Choose dates';

function presetsOn(today: string): Record<string, Period> {
  const span = (from: string, months: number): Period => ({ from, to: addDays(addMonths(from, months), -1) });
  const newYear = `${today.slice(0, 4)}-01-01`;
  return {
    'All time': { from: undefined, to: undefined },
    'This month': span(`${today.slice(0, 7)}-01`, 1),
    'This year': span(newYear, 12),
    'Last year': span(addMonths(newYear, -12), 12),
  };
}

/** Dates that make no period stay in their fields, and the list keeps the last that did. */
export function PeriodFilter({ period, onChange }: { period: Period; onChange: (period: Period) => void }): ReactNode {
  const presets = presetsOn(useAccount().today);
  const [typed, setTyped] = useState<Period>();
  const preset = findKey(presets, ({ from, to }) => from === period.from && to === period.to);
  const chosen = (!typed && preset) || OWN_DATES;
  const dates = typed ?? period;

  function choose(name: string): void {
    setTyped(presets[name] ? undefined : period);
    onChange(presets[name] ?? period);
  }
  function type(next: Period): void {
    setTyped(next);
    if (isPeriod(next)) onChange(next);
  }
  return (
    <>
      <Filters
        label="Period"
        choices={choicesOf([...Object.keys(presets), OWN_DATES])}
        value={chosen}
        onChange={choose}
      />
      {chosen === OWN_DATES && (
        <DatePair
          inputs={(['from', 'to'] as const).map((end) => ({
            mode: 'date',
            label: sentenceCase(end),
            value: dates[end] ?? null,
            onChange: (day) => type({ ...dates, [end]: day ?? undefined }),
          }))}
        />
      )}
      <FieldError message={isPeriod(dates) ? undefined : NOT_A_PERIOD} />
    </>
  );
}
