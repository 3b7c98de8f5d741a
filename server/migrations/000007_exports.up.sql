-- A batch and its rows never change, so that every download of it is the same file.
CREATE TABLE export_batches (
    firm_id        text        NOT NULL REFERENCES firms (id),
    number         integer     NOT NULL CHECK (number > 0),
    created_at     timestamptz NOT NULL,
    created_by     text        NOT NULL,
    currency       text        NOT NULL,
    udf_columns    jsonb       NOT NULL CHECK (jsonb_typeof(udf_columns) = 'array'),
    entry_count    integer     NOT NULL,
    reversal_count integer     NOT NULL,
    minutes        bigint      NOT NULL,
    amount         numeric     NOT NULL,
    PRIMARY KEY (firm_id, number),
    CHECK (entry_count + reversal_count > 0)
);

-- A reversal repeats an entry's row with negated minutes, quantity and amount.
CREATE TABLE export_rows (
    firm_id          text        NOT NULL,
    batch_number     integer     NOT NULL,
    line_number      integer     NOT NULL,
    row_type         text        NOT NULL CHECK (row_type IN ('entry', 'reversal')),
    user_id          uuid        NOT NULL,
    entry_id         uuid        NOT NULL,
    release_number   integer     NOT NULL,
    released_at      timestamptz NOT NULL,
    kind             text        NOT NULL,
    work_date        date        NOT NULL,
    timekeeper_name  text        NOT NULL,
    timekeeper_email text        NOT NULL,
    client_number    text        NOT NULL,
    client_name      text        NOT NULL,
    matter_number    text        NOT NULL,
    matter_name      text        NOT NULL,
    task_code        text,
    task_label       text,
    activity_code    text,
    activity_label   text,
    expense_code     text,
    expense_label    text,
    is_billable      boolean     NOT NULL,
    narrative        text        NOT NULL,
    udf              jsonb       NOT NULL,
    minutes          integer,
    quantity         numeric,
    unit_rate        numeric,
    amount           numeric(16, 2),
    currency         text,
    reject_reason    text,
    PRIMARY KEY (firm_id, batch_number, line_number),
    -- Deferred, because a batch is inserted last, with the totals of its rows.
    FOREIGN KEY (firm_id, batch_number) REFERENCES export_batches (firm_id, number) DEFERRABLE INITIALLY DEFERRED,
    CONSTRAINT export_rows_once_per_release UNIQUE (user_id, entry_id, release_number, row_type),
    CONSTRAINT export_rows_reason_if_reversal CHECK ((row_type = 'reversal') = (reject_reason IS NOT NULL))
);

-- The exported releases that were rejected since the firm's last batch.
CREATE TABLE pending_reversals (
    firm_id        text    NOT NULL REFERENCES firms (id),
    user_id        uuid    NOT NULL,
    entry_id       uuid    NOT NULL,
    release_number integer NOT NULL,
    reason         text    NOT NULL,
    PRIMARY KEY (firm_id, user_id, entry_id, release_number),
    FOREIGN KEY (user_id, entry_id) REFERENCES entries (user_id, id)
);

-- The batch that holds the entry's latest release. A time or sequence cutoff would skip a release
-- whose transaction commits late.
ALTER TABLE entries ADD COLUMN export_batch_number integer
    CHECK (export_batch_number IS NULL OR status <> 'draft');

-- These indexes hold only open work, so their size does not depend on the firm's history.
CREATE INDEX entries_unexported ON entries (firm_id, work_date)
    WHERE status = 'released' AND export_batch_number IS NULL;
CREATE INDEX entries_unreleased ON entries (firm_id, work_date)
    WHERE status <> 'released' AND NOT is_deleted;

CREATE TABLE api_keys (
    id            uuid        PRIMARY KEY,
    firm_id       text        NOT NULL REFERENCES firms (id),
    name          text        NOT NULL CHECK (name <> ''),
    secret_hash   text        NOT NULL UNIQUE,
    secret_suffix text        NOT NULL,
    created_at    timestamptz NOT NULL,
    last_used_at  timestamptz,
    revoked_at    timestamptz
);
-- The audit log identifies a key by its name.
CREATE UNIQUE INDEX api_keys_active_name ON api_keys (firm_id, lower(name)) WHERE revoked_at IS NULL;
