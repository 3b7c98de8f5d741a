DROP TABLE activity_events, preferences;
