import type { readSheet } from '../csv/sheet';
import type { shrinkPhoto } from '../services/media/shrinking';

/** What the child process can do. A task takes and gives plain data or bytes, and may throw a `Refusal`. */
export interface Tasks {
  readSheet: typeof readSheet;
  shrinkPhoto: typeof shrinkPhoto;
}

/** Each is loaded when it is first asked for, so that none carries the others' libraries in its memory. */
export const TASKS: { [Name in keyof Tasks]: () => Promise<Tasks[Name]> } = {
  readSheet: async () => (await import('../csv/sheet')).readSheet,
  shrinkPhoto: async () => (await import('../services/media/shrinking')).shrinkPhoto,
};

export interface Order {
  task: keyof Tasks;
  input: unknown;
  timeoutMs: number;
}

export type Reply = { bytesHeld: number } & (
  | { output: unknown }
  | { refusal: [status: number, code: string, message: string, fields?: Record<string, string>] }
  | { fault: string }
);
