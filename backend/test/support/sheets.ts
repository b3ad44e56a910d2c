import { randomUUID } from 'node:crypto';

export const linesOf = (count, line) => Array.from({ length: count }, (_, n) => line(n));

export const carSheet = (count, prefix = 'C', email = (_n) => '') =>
  ['plate,make,model,year,km,email', ...linesOf(count, (n) => `${prefix} ${n},VW,Golf,2020,${n},${email(n)}`)].join(
    '\n',
  );

export const keyed = () => ({ 'Idempotency-Key': randomUUID() });
