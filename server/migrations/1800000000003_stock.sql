-- Up Migration

CREATE TABLE stock_items (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  sku text NOT NULL,
  sku_key text NOT NULL,
  barcode text,
  barcode_key text,
  unit text NOT NULL,
  quantity numeric NOT NULL DEFAULT 0 CHECK (quantity >= 0 AND scale(quantity) <= 3),
  min_quantity numeric NOT NULL CHECK (min_quantity >= 0 AND scale(min_quantity) <= 3),
  archived boolean NOT NULL DEFAULT false,
  search_text text COLLATE "C" NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (company_id, id),
  CONSTRAINT stock_items_sku_unique UNIQUE (company_id, sku_key),
  CONSTRAINT stock_items_barcode_unique UNIQUE (company_id, barcode_key)
);
CREATE INDEX ON stock_items (company_id, search_text, id);

-- Without this index, a search for a rare word reads every item of the company. Each search also
-- reads the index's pending list, so that is kept short.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX ON stock_items USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 256);

CREATE TYPE stock_movement_type AS ENUM ('receive', 'issue', 'adjust');

CREATE TABLE stock_movements (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  item_id uuid NOT NULL,
  -- The item revision that this movement produced; it orders the movements as they were applied.
  item_revision integer NOT NULL,
  type stock_movement_type NOT NULL,
  -- Positive for receive and issue; the signed difference for adjust.
  quantity numeric NOT NULL CHECK (type = 'adjust' OR quantity > 0),
  resulting_quantity numeric NOT NULL CHECK (resulting_quantity >= 0),
  note text,
  user_id uuid NOT NULL,
  at timestamptz(3) NOT NULL,
  FOREIGN KEY (company_id, item_id) REFERENCES stock_items (company_id, id) ON DELETE CASCADE,
  UNIQUE (item_id, item_revision)
);
