-- Phones choose the ids in these tables, so each is keyed by (user_id, id).
-- `version` is the user's change counter at the row's last change.

CREATE TABLE entries (
    user_id           uuid        NOT NULL,
    id                uuid        NOT NULL,
    firm_id           text        NOT NULL,
    version           bigint      NOT NULL CHECK (version > 0),
    kind              text        NOT NULL CHECK (kind IN ('time', 'expense')),
    work_date         date        NOT NULL CHECK (work_date BETWEEN '2000-01-01' AND '2099-12-31'),
    client_id         uuid,
    matter_id         uuid,
    -- The narrative of a time entry, or the description of an expense.
    narrative         text        NOT NULL CHECK (char_length(narrative) <= 4000),
    udf               jsonb       NOT NULL DEFAULT '{}',

    task_id           uuid,
    activity_code_id  uuid,
    duration_minutes  integer     CHECK (duration_minutes BETWEEN 0 AND 600000),
    unrounded_seconds integer     CHECK (unrounded_seconds BETWEEN 0 AND 36000000),
    is_billable       boolean     NOT NULL DEFAULT false,
    -- No foreign key: an entry can reach the server before its timer.
    timer_id          uuid,
    -- The timers whose time was added before that of timer_id.
    earlier_timer_ids jsonb,

    expense_code_id   uuid,
    -- No declared scale, so that 12.50 is returned as it was sent.
    quantity          numeric     CHECK (quantity >= 0 AND quantity < 1000000),
    unit_rate         numeric     CHECK (unit_rate >= 0 AND unit_rate < 100000000),
    amount            numeric(16, 2) CHECK (amount IS NOT DISTINCT FROM round(quantity * unit_rate, 2)),
    receipt_ids       jsonb       NOT NULL DEFAULT '[]',

    status            text        NOT NULL CHECK (status IN ('draft', 'released', 'rejected')),
    is_deleted        boolean     NOT NULL DEFAULT false,
    was_rejected      boolean     NOT NULL DEFAULT false,
    reject_reason     text,
    violations        jsonb       NOT NULL DEFAULT '[]',
    -- (user_id, id, release_count) identifies one release: a corrected rejection keeps its id.
    release_count     integer     NOT NULL DEFAULT 0,
    release_warnings  jsonb       NOT NULL DEFAULT '[]',
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL,
    released_at       timestamptz,

    PRIMARY KEY (user_id, id),
    FOREIGN KEY (firm_id, user_id) REFERENCES users (firm_id, id),
    FOREIGN KEY (firm_id, client_id) REFERENCES clients (firm_id, id),
    FOREIGN KEY (firm_id, matter_id) REFERENCES matters (firm_id, id),
    FOREIGN KEY (firm_id, task_id) REFERENCES tasks (firm_id, id),
    FOREIGN KEY (firm_id, activity_code_id) REFERENCES activity_codes (firm_id, id),
    FOREIGN KEY (firm_id, expense_code_id) REFERENCES expense_codes (firm_id, id),
    CONSTRAINT entries_columns_match_kind CHECK (
        CASE kind
            WHEN 'time' THEN num_nonnulls(expense_code_id, quantity, unit_rate) = 0
            ELSE num_nonnulls(task_id, activity_code_id, duration_minutes, unrounded_seconds, timer_id) = 0
        END
    ),
    CONSTRAINT entries_complete_unless_draft CHECK (
        status = 'draft' OR (
            num_nulls(client_id, matter_id, released_at) = 0
            AND release_count > 0
            AND NOT is_deleted
            AND CASE kind
                WHEN 'time' THEN coalesce(duration_minutes, 0) BETWEEN 1 AND 1440
                ELSE num_nulls(expense_code_id, amount) = 0
            END
        )
    ),
    CONSTRAINT entries_reason_if_rejected CHECK ((status = 'rejected') = (reject_reason IS NOT NULL))
);
CREATE INDEX entries_changes ON entries (user_id, version, id);
CREATE INDEX entries_by_user_date ON entries (user_id, work_date);
CREATE INDEX entries_by_timer ON entries (user_id, timer_id) WHERE timer_id IS NOT NULL;
CREATE INDEX entries_by_firm_status ON entries (firm_id, status, work_date);
CREATE INDEX entries_by_client ON entries (client_id, work_date) WHERE status <> 'draft';

CREATE TABLE timers (
    user_id             uuid        NOT NULL,
    id                  uuid        NOT NULL,
    firm_id             text        NOT NULL,
    version             bigint      NOT NULL CHECK (version > 0),
    client_id           uuid,
    matter_id           uuid,
    task_id             uuid,
    activity_code_id    uuid,
    state               text        NOT NULL CHECK (state IN ('running', 'paused', 'stopped')),
    started_at          timestamptz,
    accumulated_seconds integer     NOT NULL CHECK (accumulated_seconds BETWEEN 0 AND 36000000),
    work_date           date        NOT NULL CHECK (work_date BETWEEN '2000-01-01' AND '2099-12-31'),
    note                text        NOT NULL CHECK (char_length(note) <= 4000),
    continued_entry_id  uuid,
    -- The time of the user's last action, by the phone's clock.
    updated_at          timestamptz NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (firm_id, user_id) REFERENCES users (firm_id, id),
    FOREIGN KEY (firm_id, client_id) REFERENCES clients (firm_id, id),
    FOREIGN KEY (firm_id, matter_id) REFERENCES matters (firm_id, id),
    FOREIGN KEY (firm_id, task_id) REFERENCES tasks (firm_id, id),
    FOREIGN KEY (firm_id, activity_code_id) REFERENCES activity_codes (firm_id, id),
    CONSTRAINT timers_started_if_running CHECK ((state = 'running') = (started_at IS NOT NULL)),
    -- Deferrable, so that one statement can pause a timer and start another in either order.
    CONSTRAINT timers_one_running EXCLUDE (user_id WITH =) WHERE (state = 'running') DEFERRABLE
);
CREATE INDEX timers_changes ON timers (user_id, version, id);

-- The result of each entry and timer mutation, which a retry returns.
CREATE TABLE mutation_results (
    user_id         uuid        NOT NULL,
    mutation_id     uuid        NOT NULL,
    firm_id         text        NOT NULL,
    applied_version bigint,
    conflict_reason text,
    violations      jsonb       NOT NULL,
    created_at      timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, mutation_id),
    FOREIGN KEY (firm_id, user_id) REFERENCES users (firm_id, id),
    CHECK (num_nonnulls(applied_version, conflict_reason) > 0)
);
