-- Exactly one row, created at the first start.
CREATE TABLE server_state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
    master_key_id text NOT NULL,
    wrapped_key bytea NOT NULL
);

CREATE TYPE language AS ENUM ('de', 'en');

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email_hash bytea NOT NULL CONSTRAINT users_email_unique UNIQUE,
    email_ciphertext bytea NOT NULL,
    -- Null for an account that has only passkeys.
    password_hash text,
    language language NOT NULL,
    master_key_id text NOT NULL,
    wrapped_key bytea NOT NULL,
    consent_version text,
    consented_at timestamptz,
    -- The greatest synced_at of the user's diary records.
    last_synced_at timestamptz NOT NULL DEFAULT 'epoch',
    -- The number of the user's diary records, including tombstones.
    diary_row_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((consent_version IS NULL) = (consented_at IS NULL))
);

-- Revoking an auth session deletes its row.
CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name_ciphertext bytea NOT NULL,
    last_used_token_hash bytea,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON auth_sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES auth_sessions ON DELETE CASCADE,
    predecessor_hash bytea,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id);
-- Used tokens are kept to detect reuse, so this table is too large to scan in every maintenance run.
CREATE INDEX ON refresh_tokens (expires_at);

-- An e-mailed code and the action that it confirms.
CREATE TABLE verifications (
    id uuid PRIMARY KEY,
    purpose text NOT NULL,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    action_ciphertext bytea NOT NULL,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON verifications (user_id);

CREATE TABLE passkeys (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    credential_id_hash bytea NOT NULL CONSTRAINT passkeys_credential_unique UNIQUE,
    name_ciphertext bytea NOT NULL,
    credential_ciphertext bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz
);
CREATE INDEX ON passkeys (user_id);

CREATE TABLE passkey_ceremonies (
    id uuid PRIMARY KEY,
    state_ciphertext bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE outgoing_mails (
    id uuid PRIMARY KEY,
    ciphertext bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE rate_limits (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
