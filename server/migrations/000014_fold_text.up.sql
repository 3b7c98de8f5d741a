-- Converts value to lower case without accents. The unaccent extension is not used, because a host
-- can lack it. ASCII text skips the normalization, which costs several times the scan itself.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
    WHEN octet_length(value) = length(value) THEN lower(value)
    -- NFD does not decompose the letters that translate and replace list.
    ELSE replace(replace(replace(replace(
        translate(regexp_replace(lower(normalize(value, NFD)), '[\u0300-\u036f]', '', 'g'), 'øłđðıς', 'olddiσ'),
        'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th')
END;

ALTER TABLE clients DROP search_text, ADD search_text text GENERATED ALWAYS AS (fold_text(number || ' ' || name)) STORED;
ALTER TABLE matters DROP search_text, ADD search_text text GENERATED ALWAYS AS (fold_text(number || ' ' || name)) STORED;
