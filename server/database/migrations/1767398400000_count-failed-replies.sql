-- Up Migration

-- The part of reply_count that the model provider failed to answer.
ALTER TABLE sessions ADD COLUMN failed_reply_count integer NOT NULL DEFAULT 0;

-- Down Migration

ALTER TABLE sessions DROP COLUMN failed_reply_count;
