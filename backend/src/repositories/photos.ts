import sql, { raw } from 'sql-template-tag';
import type { Scope } from '../context';

export type PhotoHolder = 'service_requests' | 'incidents';

/** Leaves the version alone: a photo that arrives late must not make a manager's open form stale. */
export function setPhotos({ db, company }: Scope, table: PhotoHolder, id: string, paths: string[]): Promise<void> {
  return db.run(sql`UPDATE ${raw(table)} SET photo_paths = ${paths} WHERE id = ${id} AND company_id = ${company.id}`);
}
