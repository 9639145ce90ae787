-- Returns the target of a merged stand, or stand_id itself. Unlike lock_surviving_stand, it takes no lock.
CREATE FUNCTION get_surviving_stand_id(stand_id uuid) RETURNS uuid LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN coalesce((SELECT merged_into FROM merged_stands WHERE id = stand_id), stand_id);
END $$;
