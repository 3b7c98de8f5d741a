-- No foreign key: after a restore, a part can reach the server without its original.
ALTER TABLE entries ADD split_from_id uuid;
