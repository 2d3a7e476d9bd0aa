-- One row for each Apple transaction and each Google purchase token.
CREATE TABLE store_purchases (
    store                  text NOT NULL,
    purchase_id            text NOT NULL,
    subscription_id        text NOT NULL,
    -- A row outlives its account until it expires, so that a refunded proof cannot be replayed on a new account.
    user_id                uuid REFERENCES users (id) ON DELETE SET NULL,
    observed_at            timestamptz NOT NULL,
    expires_at             timestamptz,
    revoked_at             timestamptz,
    -- When the store last stated that the purchase is revoked, or that its refund is reversed.
    revocation_observed_at timestamptz,
    next_check_at          timestamptz,
    PRIMARY KEY (store, purchase_id)
);

CREATE INDEX store_purchases_user ON store_purchases (user_id);
CREATE INDEX store_purchases_subscription ON store_purchases (store, subscription_id);
CREATE INDEX store_purchases_next_check ON store_purchases (next_check_at) WHERE next_check_at IS NOT NULL;

CREATE TABLE apple_notifications (
    id          text PRIMARY KEY,
    received_at timestamptz NOT NULL
);
