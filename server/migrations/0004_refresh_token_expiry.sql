-- Used tokens are kept to detect reuse, so this table is too large to scan in every maintenance run.
CREATE INDEX ON refresh_tokens (expires_at);
