-- Null if the timer's matter alone decides whether its draft is billable.
ALTER TABLE timers ADD is_billable boolean;
