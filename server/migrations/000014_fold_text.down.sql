ALTER TABLE clients DROP search_text, ADD search_text text GENERATED ALWAYS AS (lower(number || ' ' || name)) STORED;
ALTER TABLE matters DROP search_text, ADD search_text text GENERATED ALWAYS AS (lower(number || ' ' || name)) STORED;
DROP FUNCTION fold_text;
