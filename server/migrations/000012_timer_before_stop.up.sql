-- The state that a stop replaced, as the API's TimerSnapshot.
ALTER TABLE timers ADD before_stop jsonb;
