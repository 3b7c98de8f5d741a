DROP INDEX entries_with_receipts;
DROP TABLE receipts;
