-- The owner whose request last set stock_updated_at.
ALTER TABLE goods_items ADD stock_updated_by uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON goods_items (stock_updated_by) WHERE stock_updated_by IS NOT NULL;
GRANT INSERT (stock_updated_by), UPDATE (stock_updated_by) ON goods_items TO wayside_app;
