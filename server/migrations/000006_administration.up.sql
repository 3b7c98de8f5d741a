-- A user has at most one link, so issuing a new one invalidates the previous one.
CREATE TABLE password_links (
    user_id    uuid        PRIMARY KEY,
    firm_id    text        NOT NULL,
    token_hash text        NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (firm_id, user_id) REFERENCES users (firm_id, id)
);

-- A file between its upload and its import. Any replica can serve the requests in between.
CREATE TABLE import_uploads (
    firm_id    text        NOT NULL REFERENCES firms (id),
    id         uuid        NOT NULL,
    code_type  text        NOT NULL,
    file_name  text        NOT NULL,
    content    bytea       NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (firm_id, id)
);

CREATE INDEX audit_events_by_time ON audit_events (firm_id, created_at, id) INCLUDE (action);
