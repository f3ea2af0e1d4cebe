-- Up Migration

CREATE TYPE file_usage AS ENUM ('document', 'submission');

-- A row is inserted before its first byte is written, so a crash leaves no file without a row.
CREATE TABLE files (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  uploaded_by uuid NOT NULL,
  -- The defaults hold until the upload is complete. Only then does the client learn the id.
  mime_type text NOT NULL DEFAULT 'application/octet-stream',
  size_bytes integer NOT NULL DEFAULT 0 CHECK (size_bytes >= 0),
  -- Null until a document or a submission claims the file.
  usage file_usage,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (company_id, id)
);
CREATE INDEX ON files (created_at) WHERE usage IS NULL;
