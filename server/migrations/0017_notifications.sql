-- Set by the transaction that enqueues the deliveries, so that a retried fan-out enqueues none.
ALTER TABLE stand_updates ADD COLUMN notifications_enqueued_at timestamptz(3);

-- Who may be notified of an update at this moment.
CREATE VIEW update_recipients AS
  SELECT stand_update.id AS update_id, follower.id AS user_id, stand.id AS stand_id,
    stand.name AS stand_name, stand_update.text, stand_update.effective_at
  FROM stand_updates stand_update
  JOIN stands stand ON stand.id = stand_update.stand_id
  JOIN follows follow ON follow.stand_id = stand.id
  JOIN users follower ON follower.id = follow.user_id
  WHERE stand_update.status = 'approved' AND stand.status = 'approved'
    AND follower.notify_updates AND follower.id <> stand_update.author_id
    AND NOT EXISTS (
      SELECT FROM blocks WHERE user_id = follower.id AND blocked_user_id = stand_update.author_id
    );

CREATE FUNCTION enqueue_notification_fan_out() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'fan_out_notifications', json_build_object('updateId', NEW.id), max_attempts => 10
  );
  RETURN NULL;
END $$;
CREATE TRIGGER enqueue_notification_fan_out AFTER UPDATE OF status ON stand_updates
  FOR EACH ROW WHEN (OLD.published_at IS NULL AND NEW.published_at IS NOT NULL)
  EXECUTE FUNCTION enqueue_notification_fan_out();
