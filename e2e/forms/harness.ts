import { randomUUID } from 'node:crypto';
import { test as base, DESK, expect, windowsFixture } from '../support/app';
import { newFleet } from '../support/fleet';
import { anotherChange, doubleClick, lostAnswer } from './trials';

type Typing = Record<string, string | number> | ((app) => Promise<unknown>);
type Words = string | RegExp;

/** One form or action button, on records that were made for this trial alone. */
export interface Scene {
  /** A role of the shared company (`manager` if left out), another member, or `{ server }` for nobody signed in. */
  who?: 'admin' | 'manager' | 'd1' | 'd2' | object;
  path: string;
  /** What is entered first, by label or by hand. */
  fill?: Typing;
  /** The button, `Save` if left out, and the one in the dialog that it opens, if any. */
  action?: Words | ((app) => Promise<unknown>);
  confirm?: string;
  /** In the toast, or else on the screen, once it is saved. */
  says: Words;
  /** Reads what the server holds. Include a count or a timeline, so that a second record or step would show. */
  stored: () => Promise<unknown>;
  /** What `stored` gives after `fill` is saved. Objects may have more properties than are named here. */
  saved: unknown;
  /**
   * What is typed after the lost answer, and what is then stored. Without `stored`, the form cannot correct its first
   * attempt, and must say so. An action button has no `edit`: it is pressed again.
   */
  edit?: { fill: Typing; stored?: unknown; says?: Words };
  /** In place of `edit` and Retry, for what goes through the send queue. It must end in `saved`. */
  afterLoss?: (app) => Promise<unknown>;
  /**
   * What somebody else does once the form is filled, and what is stored at the end. The screen `shows` their change
   * before the last save, or is `refused` with these words and keeps its typing. If left out, they edit another record.
   */
  meanwhile?: { change: () => Promise<unknown>; stored: unknown; shows?: Words; refused?: Words; says?: Words };
}

export const unique = () => randomUUID().slice(0, 8).toUpperCase();

/** One company and one window for each of its members serve all the cases that a worker runs. */
export const test = base.extend({
  openShared: [windowsFixture, { scope: 'worker' }],
  world: [
    async ({ server, openShared }, use) => {
      const fleet = await newFleet(server);
      const windows = new Map();
      await use({
        ...fleet,
        server,
        /** A new car of the first driver's, so that no case meets another's records. */
        car: (more = {}) =>
          fleet.admin.api('/vehicles', {
            plate: unique(),
            make: 'Skoda',
            model: 'Fabia',
            year: 2024,
            odometerKm: 45_000,
            driverIds: [fleet.d1.id],
            ...more,
          }),
        async windowOf(who = 'manager') {
          if (typeof who !== 'string') return openShared(who, DESK);
          if (!windows.has(who)) windows.set(who, await openShared(fleet[who], DESK));
          return windows.get(who);
        },
      });
    },
    { scope: 'worker', timeout: 180_000 },
  ],
});

/**
 * Takes a form through the three trials. `component` names the function that calls `useForm`, for coverage.spec.ts,
 * and is null for an action button. `arrange` runs afresh for each trial.
 */
export function formCase(title: string, component: string | null, arrange: (world) => Promise<Scene>) {
  for (const [name, trial] of Object.entries({
    'a lost answer': lostAnswer,
    'a double click': doubleClick,
    'another person’s change': anotherChange,
  })) {
    test(`${title} tells the truth after ${name}`, async ({ world }) => {
      const scene = await arrange(world);
      const app = await world.windowOf(scene.who);
      await trial(app, scene, world);
      if (typeof scene.who === 'object') await app.page.close();
    });
  }
}

export { expect };
