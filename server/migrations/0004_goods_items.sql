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
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Orders a stand's items, including those inserted by one statement.
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CHECK ((season_start IS NULL) = (season_end IS NULL))
);
CREATE INDEX ON goods_items (stand_id, created_at);

CREATE FUNCTION refresh_sold_out_categories() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- Locking first gives the UPDATE a snapshot that includes a concurrent change to another item.
  PERFORM FROM stands WHERE id IN (OLD.stand_id, NEW.stand_id) FOR NO KEY UPDATE;
  UPDATE stands SET sold_out_categories = nullif(ARRAY(
    SELECT category FROM goods_items WHERE stand_id = stands.id
    GROUP BY category HAVING NOT bool_or(in_stock) ORDER BY category
  ), '{}')
  WHERE id IN (OLD.stand_id, NEW.stand_id);
  RETURN NULL;
END $$;
CREATE TRIGGER refresh_sold_out_categories
  AFTER INSERT OR DELETE OR UPDATE OF stand_id, category, in_stock ON goods_items
  FOR EACH ROW EXECUTE FUNCTION refresh_sold_out_categories();

ALTER TABLE goods_items ENABLE ROW LEVEL SECURITY;
CREATE POLICY select_visible ON goods_items FOR SELECT
  USING ((SELECT true FROM stands WHERE stands.id = stand_id));
CREATE POLICY insert_owned ON goods_items FOR INSERT WITH CHECK (is_stand_owner(stand_id));
CREATE POLICY update_owned ON goods_items FOR UPDATE
  USING (true) WITH CHECK (is_stand_owner(stand_id));
CREATE POLICY delete_owned ON goods_items FOR DELETE USING (is_stand_owner(stand_id));

GRANT SELECT, DELETE,
  INSERT (id, stand_id, name, category, in_stock, note, season_start, season_end,
    stock_updated_at, updated_at),
  UPDATE (name, category, in_stock, note, season_start, season_end, stock_updated_at, updated_at)
  ON goods_items TO wayside_app;
