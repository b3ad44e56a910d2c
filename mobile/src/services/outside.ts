import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** A phone app is told its server's address; a web page is served by it. */
export const OWN_SERVER: string | undefined = undefined;

export async function saveCsv(name: string, content: string | Uint8Array<ArrayBuffer>): Promise<void> {
  const file = new File(Paths.cache, 'viewed', name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export const openPdf = (uri: string): Promise<void> =>
  shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });

export const shareText: ((message: string) => Promise<unknown>) | undefined = (message) => Share.share({ message });

/** A phone gives an app no say in being closed. */
export const askBeforeClosing = (_when: () => boolean) => (): void => {};
