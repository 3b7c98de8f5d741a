-- One row per upload attempt, written before its object, so that every object can be found and
-- deleted. Each attempt has its own object, so a slow one cannot replace a stored receipt.
CREATE TABLE receipts (
    object_key   text        PRIMARY KEY,
    user_id      uuid        NOT NULL,
    -- Chosen by the phone, and listed in entries.receipt_ids.
    id           uuid        NOT NULL,
    firm_id      text        NOT NULL,
    content_type text        NOT NULL,
    size_bytes   bigint      NOT NULL CHECK (size_bytes > 0),
    -- False until the object is complete, and again once its deletion has begun.
    is_stored    boolean     NOT NULL,
    created_at   timestamptz NOT NULL,
    -- When the cleanup first found that no entry references the row.
    orphaned_at  timestamptz,
    FOREIGN KEY (firm_id, user_id) REFERENCES users (firm_id, id)
);
CREATE UNIQUE INDEX receipts_stored ON receipts (user_id, id) WHERE is_stored;
CREATE INDEX receipts_orphaned ON receipts (user_id, orphaned_at) WHERE orphaned_at IS NOT NULL;
CREATE INDEX entries_with_receipts ON entries (user_id) WHERE receipt_ids <> '[]';
