ALTER TABLE companies ADD duty_number text;

-- Null where the sender gave no time of its own, so that the time of arrival stands for it.
ALTER TABLE incidents ADD occurred_at timestamptz;
ALTER TABLE messages ADD written_at timestamptz;
