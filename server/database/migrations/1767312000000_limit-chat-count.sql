-- Up Migration

-- The constraint lets one statement charge a chat: a violation undoes all of it.
ALTER TABLE cycles
  ADD COLUMN chat_limit integer,
  ADD CONSTRAINT chat_count_within_limit CHECK (chat_count <= chat_limit);

-- Down Migration

ALTER TABLE cycles DROP COLUMN chat_limit;
