-- The Alerts badge counts a folded group once. This lets it step from group to group without reading their notices.
CREATE INDEX notifications_unread_by_group ON notifications (user_id, group_key)
  WHERE read_at IS NULL AND withdrawn_at IS NULL;
