-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  handle text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- A hash of every handle ever registered. A deleted account's handle is not
-- reused, because a transfer that is still queued for it would reach a stranger.
CREATE TABLE reserved_handles (
  handle_hash bytea PRIMARY KEY
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A resolved transfer keeps its row, without content, so that a late retry
-- with the same idempotency_key is not delivered again.
CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial bigint GENERATED ALWAYS AS IDENTITY,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key uuid NOT NULL,
  status text NOT NULL DEFAULT 'sent'
    CHECK (status IN ('sent', 'imported', 'discarded')),
  byte_count integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  title text,
  payload_json text CHECK ((payload_json IS NOT NULL) = (status = 'sent')),
  UNIQUE (sender_id, idempotency_key)
);
CREATE INDEX transfers_by_recipient ON transfers (recipient_id, status, serial);
CREATE INDEX waiting_transfers_by_sender ON transfers (sender_id)
  INCLUDE (recipient_id, byte_count) WHERE status = 'sent';

-- One authorization can be in progress for each user and target.
CREATE TABLE oauth_states (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target text NOT NULL,
  state_hash text NOT NULL,
  encrypted_secret bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, target)
);

CREATE TABLE cloud_connections (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target text NOT NULL,
  account_id text NOT NULL,
  account_name text NOT NULL,
  encrypted_credentials bytea NOT NULL,
  PRIMARY KEY (user_id, target)
);

-- Ids and hashes only. The rows outlive a connection, so that connecting again
-- can still tell which remote documents were edited.
CREATE TABLE sync_links (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target text NOT NULL,
  note_id text NOT NULL,
  replica_id uuid,
  remote_id text,
  remote_hash text,
  source_hash text,
  has_conflict boolean NOT NULL DEFAULT false,
  leased_until timestamptz,
  PRIMARY KEY (user_id, target, note_id)
);

-- Down Migration

DROP TABLE sync_links, cloud_connections, oauth_states, transfers, rate_limits,
  sessions, users;
