-- A row makes Save idempotent. It holds no user, URL or text.
CREATE TABLE article_imports (
    id uuid PRIMARY KEY,
    is_committed boolean NOT NULL DEFAULT false,
    expires_at timestamptz NOT NULL
);

CREATE INDEX article_imports_expires_at ON article_imports (expires_at);
