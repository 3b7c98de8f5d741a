DROP INDEX audit_events_by_time;
DROP TABLE import_uploads, password_links;
