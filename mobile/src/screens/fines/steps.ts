import { formatDay } from '@corporate-car/domain/dates';
import type { TimelineEntry } from '@corporate-car/domain/timeline';
import { sentenceCase } from '@corporate-car/domain/words';
import type { AccountView } from '../../hooks/useAccount';

/** A step of a fine's timeline, with a line for each amount or date that it changed. */
export function describeStep({ kind, status, details }: TimelineEntry, { money, when }: AccountView): string {
  if (kind === 'assigned') return status ? 'Driver changed, and the dispute ended' : 'Driver changed';
  const amount = (minor: string): string => money(Number(minor));
  const terms: [name: string, label: string, words: (value: string) => string][] = [
    ['issuedAt', 'Issued', when],
    ['amountMinor', 'Amount', amount],
    ['dueDate', 'Due', formatDay],
    ['discountedMinor', 'Discounted amount', amount],
    ['discountUntil', 'Discount until', formatDay],
    ['paidOn', 'Paid on', formatDay],
  ];
  const lines = terms
    .filter(([name]) => name in details)
    .map(([name, label, words]) => {
      const [now, before] = [details[name], details[`${name}Before`]].map((value) =>
        value === null ? 'none' : words(String(value)),
      );
      return `${label}: ${now} (was ${before})`;
    });
  return [sentenceCase(kind), ...lines].join('\n');
}
