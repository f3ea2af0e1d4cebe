-- Up Migration

CREATE TYPE notification_type AS ENUM (
  'task_assigned', 'task_commented', 'task_due',
  'leave_requested', 'leave_approved', 'leave_rejected', 'leave_cancelled',
  'stock_low', 'document_expiring'
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  type notification_type NOT NULL,
  record_id uuid NOT NULL,
  title text NOT NULL,
  actor_id uuid,
  -- Set by scheduled jobs, so that each occurrence notifies a member once.
  occurrence_key text,
  is_read boolean NOT NULL DEFAULT false,
  at timestamptz(3) NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES memberships ON DELETE CASCADE,
  UNIQUE (record_id, user_id, type, occurrence_key)
);
CREATE INDEX ON notifications (company_id, user_id, sequence);
CREATE INDEX ON notifications (company_id, user_id) WHERE NOT is_read;
