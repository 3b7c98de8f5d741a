-- Codes are closed, never deleted. `version` is the firm's code counter at the row's last change.

CREATE TABLE clients (
    firm_id    text    NOT NULL REFERENCES firms (id),
    id         uuid    NOT NULL DEFAULT gen_random_uuid(),
    version    bigint  NOT NULL,
    number     text    NOT NULL CHECK (char_length(number) BETWEEN 1 AND 64),
    name       text    NOT NULL CHECK (char_length(name) BETWEEN 1 AND 500),
    is_open    boolean NOT NULL,
    guidelines jsonb   CHECK (jsonb_typeof(guidelines) = 'object'),
    PRIMARY KEY (firm_id, id),
    UNIQUE (firm_id, number)
);
CREATE INDEX clients_changes ON clients (firm_id, version, id);

CREATE TABLE matters (
    firm_id          text    NOT NULL,
    id               uuid    NOT NULL DEFAULT gen_random_uuid(),
    version          bigint  NOT NULL,
    client_id        uuid    NOT NULL,
    number           text    NOT NULL CHECK (char_length(number) BETWEEN 1 AND 64),
    name             text    NOT NULL CHECK (char_length(name) BETWEEN 1 AND 500),
    is_open          boolean NOT NULL,
    is_billable      boolean NOT NULL,
    allowed_task_ids jsonb   NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(allowed_task_ids) = 'array'),
    PRIMARY KEY (firm_id, id),
    UNIQUE (client_id, number, firm_id),
    FOREIGN KEY (firm_id, client_id) REFERENCES clients (firm_id, id)
);
CREATE INDEX matters_changes ON matters (firm_id, version, id);

CREATE TABLE tasks (
    firm_id text    NOT NULL REFERENCES firms (id),
    id      uuid    NOT NULL DEFAULT gen_random_uuid(),
    version bigint  NOT NULL,
    code    text    NOT NULL CHECK (char_length(code) BETWEEN 1 AND 64),
    label   text    NOT NULL CHECK (char_length(label) BETWEEN 1 AND 500),
    is_open boolean NOT NULL,
    PRIMARY KEY (firm_id, id),
    UNIQUE (firm_id, code)
);

CREATE TABLE activity_codes (
    firm_id text    NOT NULL REFERENCES firms (id),
    id      uuid    NOT NULL DEFAULT gen_random_uuid(),
    version bigint  NOT NULL,
    code    text    NOT NULL CHECK (char_length(code) BETWEEN 1 AND 64),
    label   text    NOT NULL CHECK (char_length(label) BETWEEN 1 AND 500),
    is_open boolean NOT NULL,
    PRIMARY KEY (firm_id, id),
    UNIQUE (firm_id, code)
);

CREATE TABLE expense_codes (
    firm_id           text    NOT NULL REFERENCES firms (id),
    id                uuid    NOT NULL DEFAULT gen_random_uuid(),
    version           bigint  NOT NULL,
    code              text    NOT NULL CHECK (char_length(code) BETWEEN 1 AND 64),
    label             text    NOT NULL CHECK (char_length(label) BETWEEN 1 AND 500),
    is_open           boolean NOT NULL,
    unit_rate         numeric(12, 4) CHECK (unit_rate >= 0),
    requires_quantity boolean NOT NULL,
    PRIMARY KEY (firm_id, id),
    UNIQUE (firm_id, code)
);
