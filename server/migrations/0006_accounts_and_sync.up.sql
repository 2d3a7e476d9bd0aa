CREATE TABLE password_reset_codes (
    user_id       uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

-- A pull cursor is the epoch and a sequence number. A new epoch makes every device upload and download everything.
ALTER TABLE users
    ADD COLUMN sync_epoch    uuid NOT NULL DEFAULT gen_random_uuid(),
    ADD COLUMN sync_sequence bigint NOT NULL DEFAULT 0,
    -- The total size of the account's files.
    ADD COLUMN file_bytes    bigint NOT NULL DEFAULT 0,
    -- The sum of the byte_change of every push.
    ADD COLUMN record_bytes  bigint NOT NULL DEFAULT 0;

CREATE TABLE sync_records (
    user_id     uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    collection  text COLLATE "C" NOT NULL,
    id          text COLLATE "C" NOT NULL,
    sequence    bigint NOT NULL,
    -- Milliseconds since 1970. claimed_at is the device's value, before a future time is clamped.
    updated_at  bigint NOT NULL,
    claimed_at  bigint NOT NULL,
    deleted     boolean NOT NULL,
    device_id   text COLLATE "C" NOT NULL,
    -- JSON, stored as text: jsonb refuses the NUL and unpaired surrogates that text from a PDF can contain.
    data        text NOT NULL,
    -- What the last push added to the record's size. An upsert cannot return the size of the row that it replaced.
    byte_change integer NOT NULL DEFAULT 0,
    PRIMARY KEY (user_id, collection, id),
    CHECK (NOT deleted OR data = '')
);

CREATE UNIQUE INDEX sync_records_sequence ON sync_records (user_id, sequence);
