-- Binds a requestId to its request, so that one retry is not charged. It holds no text.
CREATE TABLE ai_requests (
    user_id        uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    request_id     uuid NOT NULL,
    request_hash   bytea NOT NULL,
    attempt_count  integer NOT NULL,
    -- The reservation is refunded when failure_count reaches attempt_count.
    failure_count  integer NOT NULL,
    reservation_id uuid,
    created_at     timestamptz NOT NULL,
    PRIMARY KEY (user_id, request_id)
);
