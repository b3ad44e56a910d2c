import type { ImportKind } from '@corporate-car/domain/imports';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { reportError } from '../services/crashReports';
import { readValue, removeValue, removeValuesUnder, writeValue } from '../storage/values';

const PREFIX = 'import:';

/** With the file, this is all that it takes to repeat an import exactly, and so to get its result and invite links. */
export interface SentImport {
  key: string;
  dateOrder?: 'dmy' | 'mdy';
  /** The user's word on what a column means, by its position from 1. */
  mapping: Record<number, string | undefined>;
}

const slotOf = async (kind: ImportKind, csv: string): Promise<string> =>
  `${PREFIX}${kind}:${await digestStringAsync(CryptoDigestAlgorithm.SHA256, csv)}`;

/** A device that cannot keep the note can still import. */
export const noteImport = (kind: ImportKind, csv: string, sent: SentImport): Promise<void> =>
  slotOf(kind, csv)
    .then((slot) => writeValue(slot, sent))
    .catch(reportError);

/** An import of this file whose result the user has not had. */
export const unfinishedImport = async (kind: ImportKind, csv: string): Promise<SentImport | undefined> =>
  readValue(await slotOf(kind, csv));

export const forgetImport = (kind: ImportKind, csv: string): Promise<void> =>
  slotOf(kind, csv).then(removeValue).catch(reportError);

export const forgetImports = (): Promise<void> => removeValuesUnder(PREFIX);
