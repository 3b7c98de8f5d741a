ALTER TABLE firms
    ADD weekly_reminder_enabled boolean NOT NULL DEFAULT false,
    -- True exactly if the firm has a row in identity_providers.
    ADD sso_enabled boolean NOT NULL DEFAULT false,
    ADD passwords_disabled boolean NOT NULL DEFAULT false,
    ADD CHECK (sso_enabled OR NOT passwords_disabled);

ALTER TABLE users
    ADD sso_subject text CHECK (sso_subject <> ''),
    ADD UNIQUE (firm_id, sso_subject);

CREATE TABLE identity_providers (
    firm_id                 text PRIMARY KEY REFERENCES firms (id),
    issuer                  text NOT NULL,
    client_id               text NOT NULL,
    encrypted_client_secret text NOT NULL
);

-- The latest week for which a firm's reminders were queued.
CREATE TABLE reminder_runs (
    firm_id    text PRIMARY KEY REFERENCES firms (id),
    week_start date NOT NULL
);

-- Anyone can request a reset, so a mailed link must not replace the user's other links.
ALTER TABLE password_links
    DROP CONSTRAINT password_links_pkey,
    DROP CONSTRAINT password_links_token_hash_key,
    ADD PRIMARY KEY (token_hash);
CREATE INDEX password_links_by_user ON password_links (user_id);

CREATE INDEX activity_events_by_age ON activity_events (received_at);
