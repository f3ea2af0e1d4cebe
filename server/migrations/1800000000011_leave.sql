-- Up Migration

-- Day counts are multiples of 0.5, which double precision holds and sums exactly.

CREATE TYPE leave_type AS ENUM ('annual', 'sick', 'unpaid');
CREATE TYPE leave_status AS ENUM ('pending', 'approved', 'rejected', 'cancelled');

CREATE TABLE leave_requests (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid NOT NULL,
  type leave_type NOT NULL,
  start date NOT NULL,
  "end" date NOT NULL CHECK ("end" >= start),
  starts_at_midday boolean NOT NULL,
  ends_at_midday boolean NOT NULL,
  days double precision NOT NULL CHECK (days > 0),
  status leave_status NOT NULL,
  note text,
  decision_reason text CHECK (status <> 'rejected' OR decision_reason IS NOT NULL),
  decided_by uuid,
  cancelled_by uuid,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (company_id, id)
);
CREATE INDEX ON leave_requests (company_id, user_id, start, id);
CREATE INDEX ON leave_requests (company_id, start, id);
CREATE INDEX ON leave_requests (company_id, start, id) WHERE status = 'pending';

-- One row per date that a request counted when it was made. Balances are sums of these rows.
CREATE TABLE leave_days (
  company_id uuid NOT NULL,
  request_id uuid NOT NULL,
  date date NOT NULL,
  days double precision NOT NULL CHECK (days IN (0.5, 1)),
  PRIMARY KEY (request_id, date),
  FOREIGN KEY (company_id, request_id) REFERENCES leave_requests (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON leave_days (company_id, date);

-- A member's own entitlement for one leave year, in place of the company's default.
CREATE TABLE leave_entitlements (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid NOT NULL,
  year smallint NOT NULL,
  days double precision NOT NULL CHECK (days BETWEEN 0 AND 366),
  PRIMARY KEY (company_id, user_id, year)
);

-- Replaced values of companies.default_leave_days. A leave year takes the row with the lowest
-- last_year that is not before it, and the company's current value if there is none.
CREATE TABLE leave_past_defaults (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  last_year smallint NOT NULL,
  days smallint NOT NULL,
  PRIMARY KEY (company_id, last_year)
);

-- A company without a row works Monday to Friday. Weekdays are numbered as in ISO 8601.
CREATE TABLE leave_working_weeks (
  company_id uuid PRIMARY KEY REFERENCES companies ON DELETE CASCADE,
  weekdays smallint[] NOT NULL CHECK (cardinality(weekdays) > 0 AND weekdays <@ '{1,2,3,4,5,6,7}')
);

CREATE TABLE leave_holidays (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  date date NOT NULL,
  name text NOT NULL,
  PRIMARY KEY (company_id, date)
);
