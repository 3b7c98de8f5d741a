CREATE TABLE preferences (
    user_id  uuid  PRIMARY KEY,
    firm_id  text  NOT NULL,
    -- The fields of the API's Preferences schema that the user has set.
    document jsonb NOT NULL CHECK (jsonb_typeof(document) = 'object'),
    FOREIGN KEY (firm_id, user_id) REFERENCES users (firm_id, id)
);

CREATE TABLE activity_events (
    user_id     uuid        NOT NULL,
    id          uuid        NOT NULL,
    firm_id     text        NOT NULL,
    type        text        NOT NULL CHECK (type ~ '^[a-z_]{1,40}$'),
    -- By the phone's clock, which can be wrong; retention uses received_at.
    occurred_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (firm_id, user_id) REFERENCES users (firm_id, id)
);
CREATE INDEX activity_events_by_firm ON activity_events (firm_id, occurred_at);
