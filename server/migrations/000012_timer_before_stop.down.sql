ALTER TABLE timers DROP before_stop;
