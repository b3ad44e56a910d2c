import sql from 'sql-template-tag';
import type { Work } from '../context';
import { isOpen } from './serviceRequests';

/**
 * Deletes some of the notifications that were read before an instant, and returns how many. Reminders stay as proof.
 * So do an open request's notices, from which its consequence knows who has heard of the booking.
 */
export async function deleteNoticesReadBefore({ db }: Work, before: Date, atMost: number): Promise<number> {
  const deleted = await db.column(sql`
    DELETE FROM notifications WHERE id = ANY (ARRAY(
      SELECT id FROM notifications n
      WHERE read_at < ${before} AND key IS NULL AND ref_path NOT LIKE '/documents/%' AND (
        SELECT ${isOpen} FROM service_requests r
        WHERE r.id = substring(n.ref_path FROM '^/service-requests/([0-9a-f-]{36})$')::uuid) IS NOT TRUE
      ORDER BY read_at LIMIT ${atMost} FOR UPDATE SKIP LOCKED))
    RETURNING id`);
  return deleted.length;
}
