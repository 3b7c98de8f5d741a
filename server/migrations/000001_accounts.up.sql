CREATE TABLE firms (
    id text PRIMARY KEY CHECK (id ~ '^[a-z0-9][a-z0-9-]{0,62}$'),
    name text NOT NULL CHECK (name <> ''),
    licence_active boolean NOT NULL,
    require_encryption boolean NOT NULL,
    require_pin boolean NOT NULL,
    rounding_minutes integer NOT NULL CHECK (rounding_minutes BETWEEN 1 AND 60),
    min_entry_hours numeric(4, 2) NOT NULL CHECK (min_entry_hours >= 0),
    max_day_hours numeric(4, 2) NOT NULL CHECK (max_day_hours > 0 AND max_day_hours <= 24),
    narrative_required boolean NOT NULL,
    udf_defs jsonb NOT NULL CHECK (jsonb_typeof(udf_defs) = 'array'),
    currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
    time_zone text NOT NULL,
    working_days jsonb NOT NULL CHECK (jsonb_typeof(working_days) = 'array'),
    daily_goal_minutes integer NOT NULL CHECK (daily_goal_minutes BETWEEN 1 AND 1440),
    lock_date date,
    sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
    code_counter bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CHECK (min_entry_hours <= max_day_hours)
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    firm_id text NOT NULL REFERENCES firms (id),
    email text NOT NULL CHECK (email <> ''),
    name text NOT NULL CHECK (name <> ''),
    role text NOT NULL CHECK (role IN ('timekeeper', 'administrator')),
    active boolean NOT NULL,
    password_hash text,
    change_counter bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (firm_id, email),
    UNIQUE (firm_id, id)
);

CREATE TABLE sign_in_codes (
    code_hash text PRIMARY KEY,
    firm_id text NOT NULL,
    user_id uuid NOT NULL,
    code_challenge text NOT NULL,
    redirect_uri text NOT NULL,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (firm_id, user_id) REFERENCES users (firm_id, id)
);

CREATE TABLE session_tokens (
    id uuid PRIMARY KEY,
    firm_id text NOT NULL,
    user_id uuid NOT NULL,
    audience text NOT NULL CHECK (audience IN ('app', 'console')),
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    revoked_at timestamptz,
    FOREIGN KEY (firm_id, user_id) REFERENCES users (firm_id, id)
);
CREATE INDEX session_tokens_user_index ON session_tokens (firm_id, user_id);

-- A key can be a client address, so this is the one table whose rows belong to no firm.
CREATE TABLE rate_limits (
    key_hash text PRIMARY KEY,
    attempt_count integer NOT NULL CHECK (attempt_count >= 0),
    expires_at timestamptz NOT NULL
);
CREATE INDEX rate_limits_expiry_index ON rate_limits (expires_at);
