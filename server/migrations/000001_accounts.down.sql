DROP TABLE rate_limits, session_tokens, sign_in_codes, users, firms;
