ALTER TABLE clients DROP search_text;
ALTER TABLE matters DROP search_text;
