-- Up Migration

-- The API reports a pending invitation that is past expires_at as 'expired'.
CREATE TYPE invite_status AS ENUM ('pending', 'accepted', 'revoked');

CREATE TABLE invites (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  email text NOT NULL,
  role member_role NOT NULL,
  status invite_status NOT NULL DEFAULT 'pending',
  -- Two codes, so that sharing one from the phone leaves a delayed mail usable.
  mailed_code_hash bytea UNIQUE,
  shared_code_hash bytea UNIQUE,
  invited_by uuid NOT NULL,
  -- The row holds this user's e-mail address, so it is deleted with their account.
  accepted_by uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL,
  CHECK ((status = 'accepted') = (accepted_by IS NOT NULL))
);
CREATE UNIQUE INDEX ON invites (email, company_id) WHERE status = 'pending';
CREATE INDEX ON invites (company_id, sequence);
CREATE INDEX ON invites (accepted_by);
