-- Up Migration

CREATE TABLE form_templates (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  -- Versions up to this one are frozen. It is 0 until the first is published.
  published_version integer NOT NULL CHECK (published_version >= 0),
  -- The draft's version if there is a draft, otherwise published_version.
  latest_version integer NOT NULL CHECK (latest_version - published_version IN (0, 1)),
  retired boolean NOT NULL CHECK (NOT retired OR published_version > 0),
  everyone_sees_submissions boolean NOT NULL,
  revision integer NOT NULL,
  UNIQUE (company_id, id)
);

CREATE TABLE form_versions (
  company_id uuid NOT NULL,
  template_id uuid NOT NULL,
  version integer NOT NULL CHECK (version > 0),
  name text NOT NULL,
  fields jsonb NOT NULL CHECK (jsonb_array_length(fields) <= 50),
  search_text text COLLATE "C" NOT NULL,
  PRIMARY KEY (company_id, template_id, version),
  FOREIGN KEY (company_id, template_id) REFERENCES form_templates (company_id, id) ON DELETE CASCADE
);

CREATE TABLE form_submissions (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  template_id uuid NOT NULL,
  template_version integer NOT NULL,
  "values" jsonb NOT NULL,
  submitted_by uuid NOT NULL,
  at timestamptz(3) NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, template_id, template_version) REFERENCES form_versions ON DELETE CASCADE
);
CREATE INDEX ON form_submissions (template_id, at, id);
CREATE INDEX ON form_submissions (template_id, submitted_by, at, id);

CREATE TABLE form_submission_photos (
  file_ref uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  submission_id uuid NOT NULL,
  file_name text NOT NULL,
  FOREIGN KEY (company_id, file_ref) REFERENCES files (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, submission_id) REFERENCES form_submissions (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON form_submission_photos (submission_id);
