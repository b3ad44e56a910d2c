import { addressOf } from '../config/config';
import type { Work } from '../context';
import { issueCode, issueResetCodeByEmail, linkTo, type Code } from '../services/accounts/codes';
import { writeBackup } from '../services/backups/backup';
import { issueAdminCode } from '../services/members/firstAdmin';

/** `result` is for scripts, and goes to standard output. `advice` is for people. */
export interface Outcome {
  result: string;
  advice?: string;
}

const handOver = ({ runtime }: Work, code: Code): Outcome => ({
  result: code.code,
  advice: `It works once, until ${code.expiresAt}: ${linkTo(addressOf(runtime.config), code)}`,
});

/** What an operator can do while the server runs. */
export const COMMANDS = {
  'setup-code': async (work) => handOver(work, await issueCode(work, 'setup')),
  'reset-code': async (work, email) => handOver(work, await issueResetCodeByEmail(work, email)),
  'admin-code': async (work, email) => handOver(work, await issueAdminCode(work, email)),
  backup: async (work, file) => {
    await writeBackup(work, file);
    return { result: `Backup written to ${file}` };
  },
} satisfies Record<string, (work: Work, argument: string) => Promise<Outcome>>;

export type CommandName = keyof typeof COMMANDS;
