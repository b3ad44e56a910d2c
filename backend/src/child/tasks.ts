/**
 * What the child process can do. A task takes and gives plain data or bytes, and may throw a `Refusal`. Each is loaded
 * when it is first asked for, so that none carries the others' libraries in its memory.
 */
export const TASKS = {
  readSheet: async () => (await import('../csv/sheet')).readSheet,
  shrinkPhoto: async () => (await import('../services/media/shrinking')).shrinkPhoto,
};

export type Tasks = { [Name in keyof typeof TASKS]: Awaited<ReturnType<(typeof TASKS)[Name]>> };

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
