-- Row-level security conceals a hidden or merged stand from its submitter, who may know only this.
CREATE VIEW submitted_stands AS
  SELECT id, status, merged_into, created_at FROM stands WHERE created_by = get_current_user_id();
GRANT SELECT ON submitted_stands TO wayside_app;

-- Blocks the deletion of an update, or the decision of a claim, while a photo is attached to it.
-- A row lock needs the UPDATE privilege, which wayside_app lacks on both tables.
CREATE FUNCTION lock_photo_parent(update_id uuid, claim_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM stand_updates
    WHERE id = update_id AND author_id = get_current_user_id() FOR KEY SHARE;
  PERFORM FROM claims WHERE id = claim_id AND user_id = get_current_user_id() FOR SHARE;
END $$;
