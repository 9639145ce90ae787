CREATE TABLE goods_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  stand_id uuid NOT NULL REFERENCES stands ON DELETE CASCADE,
  name text NOT NULL,
  category text NOT NULL,
  in_stock boolean NOT NULL DEFAULT true,
  note text,
  season_start date,
  season_end date,
  stock_updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The owner whose request last set stock_updated_at.
  stock_updated_by uuid REFERENCES users ON DELETE SET NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Orders a stand's items, including those inserted by one statement.
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  summary json NOT NULL,
  CHECK ((season_start IS NULL) = (season_end IS NULL))
);
CREATE INDEX ON goods_items (stock_updated_by) WHERE stock_updated_by IS NOT NULL;
CREATE INDEX ON goods_items (stand_id, created_at);

-- Stores the API's GoodsItem with the row, because a search returns one for each stand.
CREATE FUNCTION set_goods_item_summary() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT '{"name":' || format_escaped_json(NEW.name) || ',' || substr(to_json(fields)::text, 2)
  INTO NEW.summary
  FROM (
    SELECT NEW.id, NEW.category, NEW.in_stock AS "inStock", NEW.note,
      NEW.season_start AS "seasonStart", NEW.season_end AS "seasonEnd",
      format_timestamp(NEW.stock_updated_at) AS "stockUpdatedAt",
      format_timestamp(NEW.updated_at) AS "updatedAt"
  ) fields;
  RETURN NEW;
END $$;
CREATE TRIGGER set_goods_item_summary BEFORE INSERT OR UPDATE ON goods_items
  FOR EACH ROW EXECUTE FUNCTION set_goods_item_summary();

-- Copies what lists and search need from a stand's items to its row, once per statement.
CREATE FUNCTION refresh_stand_goods() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  stand_ids uuid[];
BEGIN
  IF TG_OP <> 'INSERT' THEN
    stand_ids = ARRAY(SELECT DISTINCT stand_id FROM old_items);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    stand_ids = stand_ids || ARRAY(SELECT DISTINCT stand_id FROM new_items);
  END IF;

  -- Locking first gives the UPDATE a snapshot that includes a concurrent change to another item.
  PERFORM FROM stands WHERE id = ANY (stand_ids) ORDER BY id FOR NO KEY UPDATE;
  UPDATE stands SET
    goods_names = ARRAY(SELECT name FROM goods_items WHERE stand_id = stands.id ORDER BY name),
    sold_out_categories = nullif(ARRAY(
      SELECT category FROM goods_items WHERE stand_id = stands.id
      GROUP BY category HAVING NOT bool_or(in_stock) ORDER BY category
    ), '{}')
  WHERE id = ANY (stand_ids);
  RETURN NULL;
END $$;
CREATE TRIGGER refresh_stand_goods_after_insert AFTER INSERT ON goods_items
  REFERENCING NEW TABLE AS new_items EXECUTE FUNCTION refresh_stand_goods();
CREATE TRIGGER refresh_stand_goods_after_update AFTER UPDATE ON goods_items
  REFERENCING OLD TABLE AS old_items NEW TABLE AS new_items EXECUTE FUNCTION refresh_stand_goods();
CREATE TRIGGER refresh_stand_goods_after_delete AFTER DELETE ON goods_items
  REFERENCING OLD TABLE AS old_items EXECUTE FUNCTION refresh_stand_goods();

ALTER TABLE goods_items ENABLE ROW LEVEL SECURITY;
CREATE POLICY select_visible ON goods_items FOR SELECT
  USING ((SELECT true FROM stands WHERE stands.id = stand_id));
CREATE POLICY insert_owned ON goods_items FOR INSERT WITH CHECK (is_stand_owner(stand_id));
CREATE POLICY update_owned ON goods_items FOR UPDATE
  USING (true) WITH CHECK (is_stand_owner(stand_id));
CREATE POLICY delete_owned ON goods_items FOR DELETE USING (is_stand_owner(stand_id));

GRANT SELECT, DELETE,
  INSERT (id, stand_id, name, category, in_stock, note, season_start, season_end,
    stock_updated_at, stock_updated_by, updated_at),
  UPDATE (name, category, in_stock, note, season_start, season_end,
    stock_updated_at, stock_updated_by, updated_at)
  ON goods_items TO wayside_app;
