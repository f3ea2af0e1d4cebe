-- Up Migration

CREATE TABLE archive_documents (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  file_ref uuid NOT NULL UNIQUE,
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL,
  title text NOT NULL,
  folder text COLLATE "C" NOT NULL,
  folder_key text COLLATE "C" NOT NULL,
  tags text[] COLLATE "C" NOT NULL,
  -- Visible to the admin and finance roles only.
  restricted boolean NOT NULL,
  expiry_date date,
  search_text text COLLATE "C" NOT NULL,
  uploaded_by uuid NOT NULL,
  at timestamptz(3) NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, file_ref) REFERENCES files (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON archive_documents (company_id, at, id);
CREATE INDEX ON archive_documents (company_id, folder_key, at, id);
-- Its few distinct keys keep this index small, and folders are counted from it alone.
CREATE INDEX ON archive_documents (company_id, folder_key, restricted, folder);
CREATE INDEX ON archive_documents (expiry_date) WHERE expiry_date IS NOT NULL;

-- The distinct words of a PDF. They have their own table to keep the rows that lists scan narrow.
CREATE TABLE archive_document_texts (
  document_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  words tsvector NOT NULL,
  FOREIGN KEY (company_id, document_id) REFERENCES archive_documents (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON archive_document_texts USING gin (words) WITH (fastupdate = off);

CREATE TYPE attachment_record_type AS ENUM ('task', 'entry', 'item');

-- The generated columns give each record type its own foreign key.
CREATE TABLE attachments (
  company_id uuid NOT NULL,
  document_id uuid NOT NULL,
  record_type attachment_record_type NOT NULL,
  record_id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  task_id uuid GENERATED ALWAYS AS (CASE WHEN record_type = 'task' THEN record_id END) STORED,
  entry_id uuid GENERATED ALWAYS AS (CASE WHEN record_type = 'entry' THEN record_id END) STORED,
  item_id uuid GENERATED ALWAYS AS (CASE WHEN record_type = 'item' THEN record_id END) STORED,
  PRIMARY KEY (record_id, record_type, document_id),
  FOREIGN KEY (company_id, document_id) REFERENCES archive_documents (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, task_id) REFERENCES tasks (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, entry_id) REFERENCES finance_entries (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, item_id) REFERENCES stock_items (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON attachments (document_id, sequence);
CREATE INDEX ON attachments (task_id) WHERE task_id IS NOT NULL;
CREATE INDEX ON attachments (entry_id) WHERE entry_id IS NOT NULL;
CREATE INDEX ON attachments (item_id) WHERE item_id IS NOT NULL;
