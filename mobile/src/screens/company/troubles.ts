import type { Trouble } from '@corporate-car/domain/health';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';

interface TroubleLook {
  label: string;
  icon: IconName;
  tone: Tone;
  /** What it means for the company, and what whoever runs the server should do. */
  effect: string;
  remedy: string;
}

export const TROUBLES: Record<Trouble['kind'], TroubleLook> = {
  clock_jumped: {
    label: 'The server’s date jumped',
    icon: 'time',
    tone: 'caution',
    effect: 'If the date is wrong, so are expiry states and reminders. Nothing is deleted early.',
    remedy:
      'Correct the server’s date, and it puts the rest right. If the server was only switched off, this goes by itself after a week.',
  },
  disk_low: {
    label: 'The server’s disk is nearly full',
    icon: 'server',
    tone: 'bad',
    effect: 'Photos and imports are refused first. On a full disk nothing can be saved.',
    remedy: 'Free some space on the server, or move the backups to another disk with BACKUP_DIR.',
  },
  certificate_expired: {
    label: 'The server’s certificate has expired',
    icon: 'lock-open',
    tone: 'bad',
    effect: 'Phones and browsers refuse to connect.',
    remedy: 'Renew the certificate in TLS_CERT and TLS_KEY, then restart the server or send it SIGHUP.',
  },
  certificate_expiring: {
    label: 'The server’s certificate expires soon',
    icon: 'lock-closed',
    tone: 'caution',
    effect: 'Once it expires, phones and browsers will refuse to connect.',
    remedy: 'Renew the certificate in TLS_CERT and TLS_KEY, then restart the server or send it SIGHUP.',
  },
  backup_failed: {
    label: 'The backup failed',
    icon: 'archive',
    tone: 'bad',
    effect: 'What was entered since the last backup could not be restored.',
    remedy:
      'Check that the backup disk is connected, can be written to and has room. The server tries again every hour.',
  },
  backup_old: {
    label: 'The last backup is old',
    icon: 'archive',
    tone: 'bad',
    effect: 'What was entered since the last backup could not be restored.',
    remedy: 'Check that the backup disk is connected, and restart the server. It makes a backup when it starts.',
  },
  backup_disk_low: {
    label: 'The backup disk is nearly full',
    icon: 'archive',
    tone: 'caution',
    effect: 'Backups will fail once it is full.',
    remedy: 'Free some space on that disk, or point BACKUP_DIR at a larger one.',
  },
  job_failing: {
    label: 'A background job is failing',
    icon: 'cog',
    tone: 'bad',
    effect: 'Its work is not being done. The server keeps trying, and catches up when it succeeds.',
    remedy: 'Restart the server. If this comes back, its log gives the cause.',
  },
  job_stuck: {
    label: 'A background job is stuck',
    icon: 'cog',
    tone: 'bad',
    effect: 'It has been running for hours, and cannot start again until it ends.',
    remedy: 'Check that the server’s disks answer, and restart it. The job then catches up.',
  },
};

export const JOB_NAMES: Record<string, string> = {
  reminders: 'Sending reminders',
  deletions: 'Erasing data that is due',
  upkeep: 'Clearing out old data',
  backup: 'Making the backup',
  watch: 'Checking the server',
};

export const CAUSES: Record<string, string> = {
  ENOSPC: 'The disk is full',
  disk_full: 'The disk is full',
  EACCES: 'No permission to write',
  EPERM: 'No permission to write',
  EROFS: 'The disk is read-only',
  ENOENT: 'A folder or file is missing',
  EIO: 'The disk reports errors',
};
