CREATE TABLE policies (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  kind text NOT NULL CHECK (kind IN ('rule', 'order', 'instruction', 'reminder')),
  title text NOT NULL,
  body_md text NOT NULL,
  requires_ack boolean NOT NULL,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'archived')),
  published_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL
);
CREATE INDEX policies_newest ON policies (company_id, coalesce(published_at, created_at), id);

CREATE TABLE policy_acks (
  policy_id uuid NOT NULL REFERENCES policies ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  acked_at timestamptz NOT NULL,
  PRIMARY KEY (policy_id, user_id)
);

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  user_id uuid NOT NULL UNIQUE,
  requested_at timestamptz NOT NULL,
  status text NOT NULL DEFAULT 'received' CHECK (status IN ('received', 'done')),
  FOREIGN KEY (user_id, company_id) REFERENCES users (id, company_id)
);
CREATE INDEX deletion_requests_newest ON deletion_requests (company_id, requested_at, id);

-- Outlives a restore, so that a backup from before an erasure does not bring the person back.
CREATE TABLE erasures (
  user_id uuid PRIMARY KEY,
  requested_at timestamptz NOT NULL
);
