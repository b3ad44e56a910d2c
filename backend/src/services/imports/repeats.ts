import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import type { ImportInput, ImportResult } from '@corporate-car/domain/imports';
import { inviteAgain } from '../members/invites';
import type { Recall } from '../shared/attempts';

const CIPHER = 'aes-256-ctr';
const keyFrom = (file: string): Buffer => createHash('sha256').update(file).digest();

interface Sealed {
  iv: string;
  report: string;
}

type Report = Omit<ImportResult, 'invites'> & { invited: string[] };

/**
 * A report quotes the file, and cannot be worked out again once the rows are saved. So it is kept encrypted under the
 * file itself, which is not stored: only somebody who sends that file again can read it. Its invites are issued afresh.
 */
export const importRecall: Recall<ImportResult, Sealed, ImportInput> = {
  keep: ({ invites, ...rest }, { csv }) => {
    const report: Report = { ...rest, invited: invites.map(({ email }) => email) };
    const iv = randomBytes(16);
    const sealed = createCipheriv(CIPHER, keyFrom(csv), iv).update(JSON.stringify(report));
    return { iv: iv.toString('base64'), report: sealed.toString('base64') };
  },
  answer: async (context, { iv, report }, { csv }) => {
    const opened = createDecipheriv(CIPHER, keyFrom(csv), Buffer.from(iv, 'base64')).update(report, 'base64');
    const { invited, ...rest } = JSON.parse(opened.toString()) as Report;
    const invites = await inviteAgain(context, invited);
    return { ...rest, invites: invites.map(({ email, inviteCode, inviteUrl }) => ({ email, inviteCode, inviteUrl })) };
  },
};
