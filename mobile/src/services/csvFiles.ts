import { MAX_CSV_BYTES } from '@corporate-car/domain/imports';
import { getDocumentAsync } from 'expo-document-picker';
import { refusal } from '../api/failure';
import { readBytes } from '../storage/files';

export async function pickCsv(): Promise<{ name: string; csv: string } | undefined> {
  const [file] =
    (
      await getDocumentAsync({
        type: ['text/*', 'text/csv', 'application/csv', 'application/vnd.ms-excel'],
        base64: false,
      })
    ).assets ?? [];
  if ((file?.size ?? 0) > MAX_CSV_BYTES)
    throw refusal('A CSV file can be at most 5 MB. Split it, and import each part.');
  return file && { name: file.name, csv: new TextDecoder().decode(await readBytes(file.uri)) };
}
