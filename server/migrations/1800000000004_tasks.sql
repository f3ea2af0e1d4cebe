-- Up Migration

CREATE TYPE task_priority AS ENUM ('low', 'normal', 'high');
CREATE TYPE task_status AS ENUM ('todo', 'in_progress', 'done', 'cancelled');

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  title text NOT NULL,
  description text,
  assignee_id uuid,
  due_date date,
  priority task_priority NOT NULL,
  status task_status NOT NULL DEFAULT 'todo',
  comment_count integer NOT NULL DEFAULT 0,
  search_text text COLLATE "C" NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  created_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (company_id, id)
);
CREATE INDEX ON tasks (company_id, sequence);
CREATE INDEX ON tasks (company_id, sequence) WHERE status IN ('todo', 'in_progress');
CREATE INDEX ON tasks (company_id, status, updated_at, sequence) WHERE status IN ('done', 'cancelled');
-- Serves searches, like the trigram index of stock_items.
CREATE INDEX ON tasks USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 256);

CREATE TABLE task_comments (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  task_id uuid NOT NULL,
  -- 1 for the task's first comment.
  position integer NOT NULL,
  text text NOT NULL,
  user_id uuid NOT NULL,
  at timestamptz(3) NOT NULL,
  FOREIGN KEY (company_id, task_id) REFERENCES tasks (company_id, id) ON DELETE CASCADE,
  UNIQUE (task_id, position)
);
