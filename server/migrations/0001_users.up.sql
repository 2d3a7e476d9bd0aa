-- A guest has no email and no password; an account has both.
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    kind          text NOT NULL CHECK (kind IN ('guest', 'account')),
    email         text UNIQUE,
    password_hash text,
    -- A token is valid only while it carries this version.
    token_version integer NOT NULL DEFAULT 0,
    created_at    timestamptz NOT NULL,
    last_seen_at  timestamptz NOT NULL,
    -- Set when the account is deleted: the worker purges its data from this time.
    purge_at      timestamptz
);

CREATE INDEX users_purge_at ON users (purge_at) WHERE purge_at IS NOT NULL;
CREATE INDEX users_idle_guests ON users (last_seen_at) WHERE kind = 'guest';

-- Unlogged: the counters are short-lived, and need not survive a database crash.
CREATE UNLOGGED TABLE rate_limits (
    key_hash      bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
