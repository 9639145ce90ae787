CREATE INDEX stand_updates_feed_index ON stand_updates (stand_id, published_at, id)
  INCLUDE (author_id) WHERE status = 'approved';
CREATE INDEX stand_updates_newest_index ON stand_updates (published_at, id)
  INCLUDE (stand_id, author_id) WHERE status = 'approved';

-- The sort keys of the feed, without content. Row-level security on stand_updates would look up the
-- stand of every candidate row; this plain view reads the index alone.
CREATE VIEW feed_keys AS
  SELECT id, stand_id, published_at FROM stand_updates
  WHERE status = 'approved' AND author_id NOT IN (
    SELECT blocked_user_id FROM blocks WHERE user_id = get_current_user_id()
  );
GRANT SELECT ON feed_keys TO wayside_app;
