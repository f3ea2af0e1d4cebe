-- Up Migration

CREATE TYPE finance_account_kind AS ENUM ('customer', 'supplier', 'both');

CREATE TABLE finance_accounts (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  kind finance_account_kind NOT NULL,
  tax_id text,
  phone text,
  -- Written only by update_finance_totals.
  balance_minor bigint NOT NULL DEFAULT 0,
  archived boolean NOT NULL DEFAULT false,
  search_text text COLLATE "C" NOT NULL,
  UNIQUE (company_id, id)
);
CREATE INDEX ON finance_accounts (company_id, search_text, id);

CREATE TYPE finance_entry_type AS ENUM ('opening', 'payment', 'collection', 'sale', 'purchase');
CREATE TYPE finance_method AS ENUM ('cash', 'bank', 'card', 'other');

CREATE TABLE finance_entries (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  account_id uuid NOT NULL,
  -- Orders the entries of one date as they were recorded.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  type finance_entry_type NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0 OR (type = 'opening' AND amount_minor < 0)),
  date date NOT NULL,
  due_date date CHECK (due_date IS NULL OR (type IN ('sale', 'purchase') AND due_date >= date)),
  method finance_method CHECK ((method IS NOT NULL) = (type IN ('payment', 'collection'))),
  description text,
  user_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  voided_by uuid,
  voided_at timestamptz(3) CHECK ((voided_at IS NULL) = (voided_by IS NULL)),
  void_reason text,
  voided boolean NOT NULL GENERATED ALWAYS AS (voided_at IS NOT NULL) STORED,
  -- What the entry adds to its account's balance. An entry that adds to it is a debt.
  change_minor bigint NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN voided_at IS NOT NULL THEN 0
      WHEN type = 'collection' OR type = 'purchase' THEN -amount_minor
      ELSE amount_minor
    END
  ) STORED,
  effective_due_date date NOT NULL GENERATED ALWAYS AS (coalesce(due_date, date)) STORED,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, account_id) REFERENCES finance_accounts (company_id, id) ON DELETE CASCADE
);
CREATE INDEX finance_entries_statement
  ON finance_entries (company_id, account_id, date, sequence) INCLUDE (change_minor);
CREATE INDEX finance_entries_debts
  ON finance_entries (account_id, effective_due_date) INCLUDE (change_minor)
  WHERE change_minor > 0;
CREATE UNIQUE INDEX finance_entries_opening_unique
  ON finance_entries (account_id) WHERE type = 'opening' AND NOT voided;

-- Totals per account and calendar month, so that no request sums an account's whole history.
-- Written only by update_finance_totals.
CREATE TABLE finance_monthly_totals (
  company_id uuid NOT NULL,
  account_id uuid NOT NULL,
  month date NOT NULL,
  change_minor bigint NOT NULL,
  collections_minor bigint NOT NULL,
  payments_minor bigint NOT NULL,
  PRIMARY KEY (account_id, month),
  FOREIGN KEY (company_id, account_id) REFERENCES finance_accounts (company_id, id) ON DELETE CASCADE
);
CREATE INDEX finance_monthly_totals_chart
  ON finance_monthly_totals (company_id, month) INCLUDE (collections_minor, payments_minor);

-- Adds the transition table `entries`, times the trigger's argument, to balances and monthly totals.
CREATE FUNCTION update_finance_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  factor integer := TG_ARGV[0];
BEGIN
  UPDATE finance_accounts
  SET balance_minor = balance_minor + factor * changes.change_minor
  FROM (SELECT account_id, sum(change_minor) AS change_minor FROM entries GROUP BY 1) AS changes
  WHERE id = changes.account_id;

  INSERT INTO finance_monthly_totals AS totals
  SELECT
    company_id,
    account_id,
    date_trunc('month', date::timestamp)::date,
    factor * sum(change_minor),
    factor * coalesce(-sum(change_minor) FILTER (WHERE type = 'collection'), 0),
    factor * coalesce(sum(change_minor) FILTER (WHERE type = 'payment'), 0)
  FROM entries
  GROUP BY 1, 2, 3
  ON CONFLICT (account_id, month) DO UPDATE SET
    change_minor = totals.change_minor + excluded.change_minor,
    collections_minor = totals.collections_minor + excluded.collections_minor,
    payments_minor = totals.payments_minor + excluded.payments_minor;

  RETURN NULL;
END
$$;

CREATE TRIGGER add_inserted_entries AFTER INSERT ON finance_entries
  REFERENCING NEW TABLE AS entries EXECUTE FUNCTION update_finance_totals('1');
CREATE TRIGGER add_updated_entries AFTER UPDATE ON finance_entries
  REFERENCING NEW TABLE AS entries EXECUTE FUNCTION update_finance_totals('1');
CREATE TRIGGER subtract_replaced_entries AFTER UPDATE ON finance_entries
  REFERENCING OLD TABLE AS entries EXECUTE FUNCTION update_finance_totals('-1');
