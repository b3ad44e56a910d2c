-- Fails unless the company still has this currency. Changing it then waits for the caller's commit.
CREATE FUNCTION hold_currency(lock_key bigint, company uuid, expected text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock_shared(lock_key);
  PERFORM FROM companies WHERE id = company AND currency = expected;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'currency changed' USING ERRCODE = 'CC409';
  END IF;
END $$;

ALTER TABLE ticket_messages ADD corrections integer NOT NULL DEFAULT 0;

-- How often the drivers have been told of it. Only the latest notice applies.
ALTER TABLE policies ADD announcements integer NOT NULL DEFAULT 0;

UPDATE notifications SET premise = CASE WHEN body LIKE 'Please read%' THEN 'confirm:0' ELSE 'read:0' END
WHERE category = 'policy';

-- A driver's own dispute ends when the fine goes to another driver.
UPDATE fines f SET status = 'unpaid', version = version + 1
WHERE status = 'disputed'
  AND (SELECT kind FROM timeline_entries WHERE record_id = f.id ORDER BY seq DESC LIMIT 1) = 'assigned'
  AND (SELECT u.role = 'driver' AND u.id IS DISTINCT FROM f.driver_id FROM timeline_entries t JOIN users u ON u.id = t.actor_id
    WHERE t.record_id = f.id AND t.kind = 'disputed' ORDER BY t.seq DESC LIMIT 1);

-- Each notice about a fine was sent with one step of its timeline, or with the fine itself.
WITH titles (title, kind, claim) AS (VALUES
  ('New fine', 'assigned', 'terms'),
  ('Fine still to pay', 'unpaid', 'unpaid'),
  ('Fine payment to confirm', 'pending_confirmation', 'pending_confirmation'),
  ('Fine disputed', 'disputed', 'disputed'),
  ('Fine paid', 'paid', 'paid'))
UPDATE notifications n SET premise = titles.claim || ':' || (
  SELECT coalesce(max(seq), 0) FROM timeline_entries t
  WHERE t.record_id = right(n.ref_path, 36)::uuid AND t.kind = titles.kind AND t.at <= n.created_at)
FROM titles WHERE n.category = 'fine' AND split_part(n.title, ':', 1) = titles.title;

INSERT INTO outdated
SELECT DISTINCT company_id, CASE category WHEN 'fine' THEN 'fines' ELSE 'policies' END, right(ref_path, 36)::uuid
FROM notifications WHERE category IN ('fine', 'policy') AND premise IS NOT NULL;
