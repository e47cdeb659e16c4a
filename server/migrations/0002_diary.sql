CREATE TABLE diary_records (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    entity text NOT NULL,
    id uuid NOT NULL,
    -- The client's time, which decides conflicts.
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    is_moved_to_device boolean NOT NULL,
    -- The server's time, unique and increasing per user, which orders pulls.
    synced_at timestamptz NOT NULL,
    ciphertext bytea NOT NULL,
    -- The stored object of a photo. A push cannot set it.
    remote_key uuid,
    PRIMARY KEY (user_id, id, entity)
) PARTITION BY LIST (entity);
CREATE INDEX ON diary_records (user_id, synced_at);

CREATE TABLE profiles PARTITION OF diary_records FOR VALUES IN ('profile');
CREATE TABLE weight_entries PARTITION OF diary_records FOR VALUES IN ('weight_entry');
CREATE TABLE medications PARTITION OF diary_records FOR VALUES IN ('medication');
CREATE TABLE injection_logs PARTITION OF diary_records FOR VALUES IN ('injection_log');
CREATE TABLE check_ins PARTITION OF diary_records FOR VALUES IN ('check_in');
CREATE TABLE questions PARTITION OF diary_records FOR VALUES IN ('question');
CREATE TABLE appointments PARTITION OF diary_records FOR VALUES IN ('appointment');
CREATE TABLE photos PARTITION OF diary_records FOR VALUES IN ('photo');

CREATE TYPE object_status AS ENUM ('pending', 'stored', 'deleting');

-- Every key that the object store may hold. A row outlives its user until the store confirms the deletion.
CREATE TABLE photo_objects (
    key uuid PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    photo_id uuid NOT NULL,
    size_bytes bigint NOT NULL,
    status object_status NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON photo_objects (user_id, photo_id);
CREATE INDEX ON photo_objects (status) WHERE status <> 'stored';
