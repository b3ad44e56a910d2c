import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import type { Attempt, Context } from '../../context';
import { keyReused } from '../../errors';
import { findAttempt, insertAttempt, saveOutcome } from '../../repositories/attempts';
import { inviteAgain } from '../members/invites';
import type { Part } from './parts';

const CIPHER = 'aes-256-ctr';

interface Sealed {
  iv: string;
  report: string;
}

type Report = Omit<Part, 'invites'> & { invited: string[] };

/**
 * The steps that an import has taken under its Idempotency-Key, each by the row that it started at.
 *
 * A report quotes the file, and cannot be worked out again once the rows are saved. So it is kept encrypted under the
 * file itself, which is not stored: only somebody who sends that file again can read it. Its invites are issued afresh.
 */
export class Journal {
  private readonly secret: Buffer;

  constructor(
    private readonly attempt: Attempt,
    file: Uint8Array,
  ) {
    this.secret = createHash('sha256').update(file).digest();
  }

  /** The first step takes the key itself, so that no other request can use it. */
  private keyOf(start: number): string {
    return start === 0 ? this.attempt.keyHash : `${this.attempt.keyHash}:${start}`;
  }

  async keep(context: Context, start: number, { invites, ...rest }: Part): Promise<void> {
    const report: Report = { ...rest, invited: invites.map(({ email }) => email) };
    const iv = randomBytes(16);
    const sealed = createCipheriv(CIPHER, this.secret, iv).update(deflateRawSync(JSON.stringify(report)));
    const outcome: Sealed = { iv: iv.toString('base64'), report: sealed.toString('base64') };
    await insertAttempt(context, { ...this.attempt, keyHash: this.keyOf(start) });
    await saveOutcome(context, this.keyOf(start), outcome);
  }

  async recall(context: Context, start: number): Promise<Part | undefined> {
    const kept = await findAttempt<Sealed>(context, this.keyOf(start));
    if (!kept) return undefined;
    if (kept.requestHash !== this.attempt.requestHash) throw keyReused();
    const { iv, report } = kept.outcome;
    const opened = createDecipheriv(CIPHER, this.secret, Buffer.from(iv, 'base64')).update(report, 'base64');
    const { invited, ...rest } = JSON.parse(inflateRawSync(opened).toString()) as Report;
    const invites = invited.length > 0 ? await inviteAgain(context, invited) : [];
    return { ...rest, invites: invites.map(({ email, inviteCode, inviteUrl }) => ({ email, inviteCode, inviteUrl })) };
  }
}
