import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseConfig } from '../../src/config/config';
import { withRuntime } from '../../src/runtime';

/** Makes one migrated data folder for the suites to copy. */
export default async function setUp(project) {
  const scratch = mkdtempSync(join(tmpdir(), 'corporate-car-test-'));
  await withRuntime(parseConfig({ DATA_DIR: join(scratch, 'template') }), async () => {});
  project.provide('scratch', scratch);
  project.provide('template', join(scratch, 'template', 'database'));
  return () => rmSync(scratch, { recursive: true, force: true });
}
