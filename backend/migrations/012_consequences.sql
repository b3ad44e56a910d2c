-- Records whose consequences a migration leaves to the server, which works them out before it serves.
CREATE TABLE outdated (
  company_id uuid NOT NULL REFERENCES companies,
  subject text NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (company_id, subject, record_id)
);

-- A notice is withdrawn while its premise does not hold. It is hidden then, and stays as proof of who was told.
ALTER TABLE notifications ADD premise text, ADD withdrawn_at timestamptz;
DROP INDEX notifications_unread, notifications_by_group;
CREATE INDEX notifications_unread ON notifications (user_id, seq) WHERE read_at IS NULL AND withdrawn_at IS NULL;
CREATE INDEX notifications_by_group ON notifications (user_id, group_key, seq)
  WHERE group_key IS NOT NULL AND withdrawn_at IS NULL;

-- Writes that came with an Idempotency-Key. It holds digests, ids and figures, and nothing readable that was typed.
CREATE TABLE attempts (
  key_hash text PRIMARY KEY,
  user_id uuid,
  request_hash text NOT NULL,
  outcome jsonb,
  created_at timestamptz NOT NULL
);
CREATE INDEX attempts_by_age ON attempts (created_at);

-- Fails unless the member is still signed in with this role. Ending the sign-in then waits for the caller's commit.
CREATE FUNCTION hold_session(session uuid, expected_role text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM sessions s JOIN users u ON u.id = s.user_id
  WHERE s.id = session AND u.status = 'active' AND u.role = expected_role FOR KEY SHARE OF s;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'signed out' USING ERRCODE = 'CC401';
  END IF;
END $$;
