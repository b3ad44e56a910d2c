import { parseAmount, type Currency, type ParsedAmount } from '@corporate-car/domain/money';

const SPACING = /[\s'’]/g;
const GROUPED = /^(\d*|[1-9]\d{0,2}([.,])(\d{2,3}\2)*\d{3})$/;
/** One mark with three digits after it: thousands in one country, decimals in the next. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The decimal mark that a number gives away, if it does. */
function decimalMarkOf(digits: string): string | undefined {
  const last = /([.,])\d*$/.exec(digits)?.[1];
  if (!last || AMBIGUOUS.test(digits) || /[^\d.,]/.test(digits)) return undefined;
  return GROUPED.test(digits) ? ',.'.replace(last, '') : last;
}

/** Takes the currency's signs and the spacing off an amount. */
function signRemover({ currency }: Currency): (cell: string) => string {
  const signs = (['code', 'symbol', 'narrowSymbol'] as const).map((currencyDisplay) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
      .format(0)
      .replace(/[\d.\s]/g, '')
      .toUpperCase(),
  );
  return (cell) =>
    signs.reduce((text, sign) => text.replace(sign, ''), cell.normalize('NFKC').toUpperCase().replace(SPACING, ''));
}

/** One amount for each decimal mark that a file gives away. They settle as much as all of its amounts do. */
export function tellingAmounts(cells: string[], currency: Currency): string[] {
  const bare = signRemover(currency);
  return [...new Map(cells.map((cell) => [decimalMarkOf(bare(cell)), cell])).values()];
}

/** Reads a file's amounts. One that could go either way follows the others, and is refused if they do not agree. */
export function amountReader(cells: string[], currency: Currency): (cell: string) => ParsedAmount {
  const { minorDigits } = currency;
  const bare = signRemover(currency);
  const [fileMark, otherMark] = new Set(cells.flatMap((cell) => decimalMarkOf(bare(cell)) ?? []));

  return (cell) => {
    const digits = bare(cell);
    const mark = decimalMarkOf(digits) ?? (otherMark ? undefined : fileMark);
    if (!mark && minorDigits > 0 && AMBIGUOUS.test(digits))
      return {
        error: 'Its mark could stand for thousands or for decimals. Write it with its decimals, or with no mark.',
      };
    const [whole = '', fraction = '', extra] = mark ? digits.split(mark) : [digits];
    const sound = GROUPED.test(whole) && extra === undefined;
    const decimals = fraction.slice(0, minorDigits) + fraction.slice(minorDigits).replace(/^0+$/, '');
    return parseAmount(
      sound ? `${whole.replace(/[.,]/g, '')}.${AMBIGUOUS.test(digits) ? fraction : decimals}` : '',
      minorDigits,
    );
  };
}

/** "45,000", "45.000 km" and "45000.0" alike. NaN for anything that is not a whole number. */
export function readWholeNumber(cell: string): number {
  const digits = cell
    .normalize('NFKC')
    .replace(/km$/i, '')
    .replace(SPACING, '')
    .replace(/[.,]00?$/, '');
  return digits && GROUPED.test(digits) ? Number(digits.replace(/[.,]/g, '')) : NaN;
}
