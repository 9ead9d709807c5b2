CREATE TABLE shares (
  code text PRIMARY KEY,
  -- JSON that is only ever sent back whole. As text it needs no parsing, and unlike jsonb it
  -- takes every string that JSON allows.
  content text NOT NULL,
  revoke_token_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX shares_by_expiry ON shares (expires_at);
