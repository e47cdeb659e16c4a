CREATE TABLE groups (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    master_key_id text NOT NULL,
    wrapped_key bytea NOT NULL,
    name_ciphertext bytea NOT NULL,
    invite_code_hash bytea NOT NULL UNIQUE,
    invite_code_ciphertext bytea NOT NULL,
    last_post_sequence integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON groups (owner_id);

CREATE TABLE group_members (
    user_id uuid CONSTRAINT group_members_one_group_per_user PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    share_weight_percent boolean NOT NULL DEFAULT false,
    last_read_sequence integer NOT NULL DEFAULT 0,
    -- Also the time at which the member accepted the group rules.
    joined_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (group_id, user_id)
);

CREATE TABLE group_posts (
    group_id uuid NOT NULL,
    -- Chosen by the client, so that a retry finds the first attempt.
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    sequence integer NOT NULL,
    is_milestone boolean NOT NULL,
    ciphertext bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (group_id, id),
    UNIQUE (group_id, sequence),
    FOREIGN KEY (group_id, author_id) REFERENCES group_members (group_id, user_id) ON DELETE CASCADE
);

-- A block outlasts both memberships, so leaving and rejoining does not lift it.
CREATE TABLE user_blocks (
    blocker_id uuid REFERENCES users ON DELETE CASCADE,
    blocked_id uuid REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON user_blocks (blocked_id);

CREATE TYPE departure_reason AS ENUM ('removed', 'dissolved');

-- Why someone else ended the user's membership, kept until the user has seen it.
CREATE TABLE group_departures (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    reason departure_reason NOT NULL
);
