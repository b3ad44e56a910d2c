import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPostgres } from '../../../scripts/lib/postgres.js';

export default async function setUp(project) {
  const scratch = mkdtempSync(join(tmpdir(), 'corporate-car-test-'));
  const postgres = await startPostgres();
  project.provide('scratch', scratch);
  project.provide('cluster', postgres.url);
  return async () => {
    await postgres.remove();
    rmSync(scratch, { recursive: true, force: true });
  };
}
