DROP INDEX activity_events_by_age, password_links_by_user;
DELETE FROM password_links;
ALTER TABLE password_links DROP CONSTRAINT password_links_pkey, ADD PRIMARY KEY (user_id), ADD UNIQUE (token_hash);
DROP TABLE reminder_runs, identity_providers;
ALTER TABLE users DROP sso_subject;
ALTER TABLE firms DROP passwords_disabled, DROP sso_enabled, DROP weekly_reminder_enabled;
