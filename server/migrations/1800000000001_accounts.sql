-- Up Migration

-- Company records name their users without a foreign key, because they outlive a deleted account.

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL CONSTRAINT users_email_unique UNIQUE,
  display_name text NOT NULL,
  phone text,
  password_hash text,
  created_at timestamptz(3) NOT NULL
);

-- One row per issued token pair. parent_id is the pair whose refresh token was exchanged for it.
CREATE TABLE session_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  parent_id uuid,
  access_token_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz(3) NOT NULL,
  refresh_token_hash bytea NOT NULL UNIQUE,
  refresh_expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON session_tokens (session_id);
CREATE INDEX ON session_tokens (user_id);

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  currency text NOT NULL CHECK (length(currency) = 3),
  currency_exponent smallint NOT NULL CHECK (currency_exponent BETWEEN 0 AND 4),
  time_zone text NOT NULL,
  leave_year_start_month smallint NOT NULL CHECK (leave_year_start_month BETWEEN 1 AND 12),
  default_leave_days smallint NOT NULL CHECK (default_leave_days BETWEEN 0 AND 366),
  created_at timestamptz(3) NOT NULL
);

CREATE TYPE member_role AS ENUM ('admin', 'finance', 'staff');
CREATE TYPE member_status AS ENUM ('active', 'removed');

CREATE TABLE memberships (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role member_role NOT NULL,
  status member_status NOT NULL DEFAULT 'active',
  PRIMARY KEY (company_id, user_id)
);
CREATE INDEX ON memberships (user_id);

-- One row per applied client id. The foreign key is deferred because a company's own id is
-- claimed before the company row exists.
CREATE TABLE idempotency_keys (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  fingerprint bytea NOT NULL
);
CREATE INDEX ON idempotency_keys (company_id);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The layout that @socket.io/postgres-adapter requires.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
