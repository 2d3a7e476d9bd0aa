CREATE TABLE entitlements (
    user_id     uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    valid_until timestamptz NOT NULL,
    source      text NOT NULL
);

-- One row for each user with counters. Its row lock serialises that user's reservations and grants.
CREATE TABLE allowance_ledgers (
    user_id           uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    -- Set on a guest at sign-in. The guest then uses the account's counters, so signing out refills nothing.
    linked_account_id uuid REFERENCES users (id) ON DELETE SET NULL,
    -- The latest local date seen. It never decreases.
    local_date        date NOT NULL,
    CHECK (linked_account_id <> user_id)
);
CREATE INDEX allowance_ledgers_linked_account_id ON allowance_ledgers (linked_account_id)
    WHERE linked_account_id IS NOT NULL;

-- A merge copies rows under their ids, so repeating it counts nothing twice.
CREATE TABLE allowance_reservations (
    id          uuid NOT NULL,
    user_id     uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    kind        text NOT NULL,
    local_date  date NOT NULL,
    is_lifetime boolean NOT NULL,
    -- Set while the reservation is provisional. It stops counting at this time, so a crash charges nothing.
    expires_at  timestamptz,
    PRIMARY KEY (id, user_id)
);
CREATE INDEX allowance_reservations_user_id ON allowance_reservations (user_id);

CREATE TABLE reward_grants (
    id           uuid NOT NULL,
    user_id      uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    kind         text NOT NULL,
    amount       integer NOT NULL CHECK (amount > 0),
    local_date   date NOT NULL,
    -- NULL for a permanent grant.
    expires_at   timestamptz,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (id, user_id)
);
CREATE INDEX reward_grants_user_id ON reward_grants (user_id);

CREATE TABLE reward_tokens (
    token         text PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    kind          text NOT NULL,
    redeemable_at timestamptz NOT NULL,
    expires_at    timestamptz NOT NULL,
    -- Set by the first redemption.
    grant_id      uuid
);
CREATE INDEX reward_tokens_user_id ON reward_tokens (user_id);

CREATE TABLE guest_budget_days (
    utc_date      date PRIMARY KEY,
    request_count integer NOT NULL
);

CREATE TABLE reports (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    kind       text NOT NULL,
    content    text NOT NULL,
    reason     text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX reports_user_id ON reports (user_id, created_at);
