import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { ROOT } from '../../scripts/lib/run.js';

const sourcesIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(join(ROOT, folder, file), 'utf8'));

test('every form of the app is in a case', () => {
  const forms = sourcesIn('mobile/src').flatMap((source) =>
    [...source.matchAll(/= useForm[(<]/g)].map(
      ({ index }) => [...source.slice(0, index).matchAll(/^(?:export )?(?:function|const) (\w+)/gm)].at(-1)[1],
    ),
  );
  const cases = sourcesIn('e2e/forms').flatMap((source) =>
    [...source.matchAll(/formCase\(\s*['`][^'`]*['`],\s*'(\w+)'/g)].map(([, component]) => component),
  );
  expect(forms.length, 'each form has a name of its own').toBe(new Set(forms).size);
  expect([...new Set(cases)].sort()).toEqual(forms.sort());
});
