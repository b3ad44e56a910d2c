import { refusal } from './failure';

/** The server's address as typed, made whole. Only a development build talks to one in clear. */
export function parseServerAddress(typed: string, allowClear: boolean = __DEV__): string {
  const [, scheme = 'https', host] =
    /^(?:(https?):\/\/)?([\w.-]+(?::\d+)?)(?:[/?#].*)?$/.exec(typed.trim().toLowerCase()) ?? [];
  const problem = !host
    ? 'Enter the server’s address, such as cars.example.com.'
    : scheme === 'http' && !allowClear && 'Use the server’s https:// address. The app sends nothing unencrypted.';
  if (problem) throw refusal(problem, { server: problem });
  return `${scheme}://${host}`;
}
