/** "1 day", "3 days". Hermes has no `Intl.PluralRules`. */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}

export const kilometres = (km: number): string => `${km.toLocaleString('en')} km`;

/** "in_progress" as "In progress". */
export const sentenceCase = (text: string): string =>
  (text.charAt(0).toUpperCase() + text.slice(1)).replaceAll('_', ' ');

export function shortened(text: string, length = 160): string {
  const letters = [...text];
  return letters.length > length ? `${letters.slice(0, length - 1).join('')}…` : text;
}
