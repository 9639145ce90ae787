-- Starts the retention period of a rejected photo, which may have been held for days before.
ALTER TABLE photos ADD COLUMN rejected_at timestamptz(3);
CREATE INDEX photos_rejected_index ON photos (rejected_at) WHERE status = 'rejected';

CREATE FUNCTION set_rejected_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.rejected_at = now();
  RETURN NEW;
END $$;
CREATE TRIGGER set_rejected_at BEFORE INSERT OR UPDATE OF status ON photos
  FOR EACH ROW WHEN (NEW.status = 'rejected' AND NEW.rejected_at IS NULL)
  EXECUTE FUNCTION set_rejected_at();
