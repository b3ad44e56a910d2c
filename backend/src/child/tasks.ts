import { readSheet } from '../csv/sheet';

/**
 * What the child process can do. A task takes and gives plain data or bytes, and may throw a `Refusal`. One that needs
 * a large library loads it with `import()`, so that the others start without it.
 */
export const TASKS = {
  readSheet,
  shrinkPhoto: async (bytes: Buffer) => (await import('../services/media/shrinking')).shrinkPhoto(bytes),
};

export type Tasks = typeof TASKS;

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
