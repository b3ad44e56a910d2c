-- Changing a column with a plain unique index locks the row against every insert that refers to it, so erasing a
-- manager who had a calendar address kept an accident's notification waiting. A partial index takes no such lock.
ALTER TABLE users DROP CONSTRAINT users_calendar_hash_key;
CREATE UNIQUE INDEX users_by_calendar ON users (calendar_hash) WHERE calendar_hash IS NOT NULL;
