-- Up Migration

CREATE TABLE cycles (
  subscriber_key text NOT NULL,
  cycle_start timestamptz NOT NULL,
  cycle_end timestamptz NOT NULL,
  call_seconds_limit integer NOT NULL,
  chat_count integer NOT NULL DEFAULT 0 CHECK (chat_count >= 0),
  call_seconds integer NOT NULL DEFAULT 0,
  refunded_seconds integer NOT NULL DEFAULT 0,
  refunded_case_ids text[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (subscriber_key, cycle_start)
);

CREATE INDEX cycles_cycle_end_index ON cycles (cycle_end);

CREATE TABLE sessions (
  subscriber_key text NOT NULL,
  session_id uuid NOT NULL,
  case_id text NOT NULL,
  cycle_start timestamptz NOT NULL,
  -- True once the session has used a chat or call time.
  is_charged boolean NOT NULL DEFAULT false,
  retry_count integer NOT NULL DEFAULT 0,
  reply_count integer NOT NULL DEFAULT 0,
  evaluation_count integer NOT NULL DEFAULT 0,
  failed_evaluation_count integer NOT NULL DEFAULT 0,
  call_seconds integer NOT NULL DEFAULT 0,
  -- Seconds of the latest connection; reset to 0 when it ends normally.
  refundable_seconds integer NOT NULL DEFAULT 0,
  ticket_hash bytea UNIQUE,
  ticket_expires_at timestamptz,
  lease_id uuid,
  lease_expires_at timestamptz,
  PRIMARY KEY (subscriber_key, session_id),
  FOREIGN KEY (subscriber_key, cycle_start) REFERENCES cycles ON DELETE CASCADE
);

-- Down Migration

DROP TABLE sessions;
DROP TABLE cycles;
