-- Up Migration

CREATE TABLE passkeys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  counter bigint NOT NULL,
  provider_name text,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3)
);
CREATE INDEX ON passkeys (user_id);

CREATE TYPE challenge_purpose AS ENUM ('sign_up', 'sign_in', 'add_passkey', 'reauthentication');

-- user_id is null for a sign-in. For a sign-up it is the id that the new user will get.
CREATE TABLE passkey_challenges (
  challenge_hash bytea PRIMARY KEY,
  purpose challenge_purpose NOT NULL,
  user_id uuid,
  expires_at timestamptz(3) NOT NULL
);

CREATE TYPE account_code_purpose AS ENUM ('password_reset', 'email_change');

-- email is the address to which the code was sent.
CREATE TABLE account_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  purpose account_code_purpose NOT NULL,
  email text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, code_hash)
);

-- A report keeps only the date of its arrival, so that no timestamp links it to a user's writes.
CREATE TABLE crash_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  received_on date NOT NULL,
  kind text NOT NULL,
  error_name text NOT NULL,
  platform text NOT NULL,
  os_version text NOT NULL,
  app_version text NOT NULL,
  frames text[] NOT NULL
);
