import { placeOfData, type Config } from '../config/config';
import { workOf } from '../context';
import { withRuntime } from '../runtime';
import { restoreBackup, type AccessSource, type Restored } from '../services/backups/restore';
import type { Outcome } from './commands';

const UNKNOWN =
  'who was erased or removed after the backup, or whose role, cars or password changed. Check Members and repeat those.';

export function describeRestore(restored: Restored, move: boolean): Outcome {
  const { createdAt, safetyCopy, embeddedCopy, lostFiles, sources, ledgerAt, lacksAdmin, dropped } = restored;
  const access: Record<AccessSource, string> = {
    present: 'Members, passwords, sign-ins and who drives which car stay as they were before this restore.',
    newerBackup:
      'The replaced data came from an older backup, so access is as in this one, less what is known to have been taken away. Check Members.',
    ledger: `Erasures, removals and other losses of access up to ${ledgerAt} were repeated. A member who changed their password after the backup needs a reset code.`,
    olderLedger: `ledger.json dates from ${ledgerAt}, before the backup, so this restore cannot know ${UNKNOWN}`,
    backup: `No ledger.json of this company lies beside the backup or in BACKUP_DIR, so this restore cannot know ${UNKNOWN}`,
  };
  const advice = [
    dropped.length > 0 &&
      `The backup lacks ${dropped.join(', ')}. If it was the wrong file, undo this with: corporate-car restore "${safetyCopy}"`,
    ...new Set(sources.map((source) => access[source])),
    !move &&
      sources.some((source) => source !== 'present') &&
      'Sign-ins, codes and calendar addresses have ended: everybody signs in again.',
    embeddedCopy instanceof Error
      ? `DATA_DIR/database could not be backed up and removed (${embeddedCopy.message}). Delete it, since erasures do not reach it.`
      : embeddedCopy && `The embedded database was removed. Its backup is ${embeddedCopy}`,
    lostFiles > 0 && `Files that are missing or damaged in the backup, and were not restored: ${lostFiles}.`,
    lacksAdmin && 'A company has no admin now. Run: corporate-car admin-code EMAIL',
  ];
  return {
    result: `Restored the backup of ${createdAt}.${safetyCopy ? ` What it replaced is in ${safetyCopy}` : ''}`,
    advice: advice.filter(Boolean).join('\n'),
  };
}

export async function restore(config: Config, file: string, move: boolean): Promise<Outcome> {
  const restored = await withRuntime(config, (runtime) => restoreBackup(workOf(runtime), file, { move }));
  const { result, advice } = describeRestore(restored, move);
  // Or a restore in the wrong folder would pass for one of the server's data.
  return { result: restored.safetyCopy ? result : `${result} ${placeOfData(config)} was empty before.`, advice };
}
