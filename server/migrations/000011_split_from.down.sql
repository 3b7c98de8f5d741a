ALTER TABLE entries DROP split_from_id;
