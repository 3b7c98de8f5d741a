-- ILIKE converts every row to lower case on every search, which costs several times the scan itself.
ALTER TABLE clients ADD search_text text GENERATED ALWAYS AS (lower(number || ' ' || name)) STORED;
ALTER TABLE matters ADD search_text text GENERATED ALWAYS AS (lower(number || ' ' || name)) STORED;
