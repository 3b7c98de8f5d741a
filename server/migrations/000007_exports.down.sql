DROP INDEX entries_unexported, entries_unreleased;
ALTER TABLE entries DROP COLUMN export_batch_number;
DROP TABLE api_keys, pending_reversals, export_rows, export_batches;
