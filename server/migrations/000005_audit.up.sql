CREATE TABLE audit_events (
    id            bigint      GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    firm_id       text        NOT NULL REFERENCES firms (id),
    actor_user_id uuid,
    -- Names an actor that is not a user, such as an API key or the operator.
    actor_label   text        NOT NULL,
    action        text        NOT NULL CHECK (action <> ''),
    details       jsonb,
    created_at    timestamptz NOT NULL,
    FOREIGN KEY (firm_id, actor_user_id) REFERENCES users (firm_id, id),
    CHECK (actor_user_id IS NOT NULL OR actor_label <> '')
);
CREATE INDEX audit_events_by_firm ON audit_events (firm_id, id);

CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_events is append-only: % is not allowed', TG_OP;
END;
$$;

CREATE TRIGGER audit_events_append_only
    BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();
