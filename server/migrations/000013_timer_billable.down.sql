ALTER TABLE timers DROP is_billable;
