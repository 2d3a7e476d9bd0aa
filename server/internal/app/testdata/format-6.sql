-- A database of format version 6, from pg_dump. The account's password is "correct horse".
CREATE TABLE public.ai_requests (
    user_id uuid NOT NULL,
    request_id uuid NOT NULL,
    request_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    failure_count integer NOT NULL,
    reservation_id uuid,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.allowance_ledgers (
    user_id uuid NOT NULL,
    linked_account_id uuid,
    local_date date NOT NULL,
    CONSTRAINT allowance_ledgers_check CHECK ((linked_account_id <> user_id))
);
CREATE TABLE public.allowance_reservations (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    local_date date NOT NULL,
    is_lifetime boolean NOT NULL,
    expires_at timestamp with time zone
);
CREATE TABLE public.apple_notifications (
    id text NOT NULL,
    received_at timestamp with time zone NOT NULL
);
CREATE TABLE public.article_imports (
    id uuid NOT NULL,
    is_committed boolean DEFAULT false NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.entitlements (
    user_id uuid NOT NULL,
    valid_until timestamp with time zone NOT NULL,
    source text NOT NULL
);
CREATE TABLE public.guest_budget_days (
    utc_date date NOT NULL,
    request_count integer NOT NULL
);
CREATE TABLE public.password_reset_codes (
    user_id uuid NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE UNLOGGED TABLE public.rate_limits (
    key_hash bytea NOT NULL,
    request_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.reports (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    content text NOT NULL,
    reason text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.reward_grants (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    amount integer NOT NULL,
    local_date date NOT NULL,
    expires_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT reward_grants_amount_check CHECK ((amount > 0))
);
CREATE TABLE public.reward_tokens (
    token text NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    redeemable_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    grant_id uuid
);
CREATE TABLE public.schema_migrations (
    version bigint NOT NULL,
    dirty boolean NOT NULL
);
CREATE TABLE public.store_purchases (
    store text NOT NULL,
    purchase_id text NOT NULL,
    subscription_id text NOT NULL,
    user_id uuid,
    observed_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone,
    revoked_at timestamp with time zone,
    revocation_observed_at timestamp with time zone,
    next_check_at timestamp with time zone
);
CREATE TABLE public.sync_records (
    user_id uuid NOT NULL,
    collection text NOT NULL COLLATE pg_catalog."C",
    id text NOT NULL COLLATE pg_catalog."C",
    sequence bigint NOT NULL,
    updated_at bigint NOT NULL,
    claimed_at bigint NOT NULL,
    deleted boolean NOT NULL,
    device_id text NOT NULL COLLATE pg_catalog."C",
    data text NOT NULL,
    byte_change integer DEFAULT 0 NOT NULL,
    CONSTRAINT sync_records_check CHECK (((NOT deleted) OR (data = ''::text)))
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    kind text NOT NULL,
    email text,
    password_hash text,
    token_version integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    last_seen_at timestamp with time zone NOT NULL,
    purge_at timestamp with time zone,
    sync_epoch uuid DEFAULT gen_random_uuid() NOT NULL,
    sync_sequence bigint DEFAULT 0 NOT NULL,
    file_bytes bigint DEFAULT 0 NOT NULL,
    record_bytes bigint DEFAULT 0 NOT NULL,
    CONSTRAINT users_kind_check CHECK ((kind = ANY (ARRAY['guest'::text, 'account'::text])))
);
INSERT INTO public.allowance_ledgers VALUES ('3318087d-a240-4864-adb7-3c1a94b57a64', NULL, '0001-01-01');
INSERT INTO public.allowance_ledgers VALUES ('7177ba82-41df-4b3d-84c9-7692a581a973', '3318087d-a240-4864-adb7-3c1a94b57a64', '0001-01-01');
INSERT INTO public.schema_migrations VALUES (6, false);
INSERT INTO public.sync_records VALUES ('3318087d-a240-4864-adb7-3c1a94b57a64', 'document', 'd1', 1, 1773144000000, 1773144000000, false, 'a', '{"text":"Tide Tables"}', 278);
INSERT INTO public.users VALUES ('7177ba82-41df-4b3d-84c9-7692a581a973', 'guest', NULL, NULL, 0, '2027-01-10 13:27:00.074643+00', '2027-01-10 13:27:00.074643+00', NULL, '9cfb2a1b-30e4-4442-87dd-fc313cae961b', 0, 0, 0);
INSERT INTO public.users VALUES ('3318087d-a240-4864-adb7-3c1a94b57a64', 'account', 'reader@example.org', '$2a$06$DHBunL.LgHpXjSsLFkLs1.cyABC1FSq2.8JLdLcCz3JXi15QqMiM.', 0, '2027-01-10 13:27:00.105448+00', '2027-01-10 13:27:00.105448+00', NULL, 'cce0ad28-f31a-4eda-b2bb-d6b4142cacc1', 1, 0, 278);
ALTER TABLE ONLY public.ai_requests
    ADD CONSTRAINT ai_requests_pkey PRIMARY KEY (user_id, request_id);
ALTER TABLE ONLY public.allowance_ledgers
    ADD CONSTRAINT allowance_ledgers_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.allowance_reservations
    ADD CONSTRAINT allowance_reservations_pkey PRIMARY KEY (id, user_id);
ALTER TABLE ONLY public.apple_notifications
    ADD CONSTRAINT apple_notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.article_imports
    ADD CONSTRAINT article_imports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.guest_budget_days
    ADD CONSTRAINT guest_budget_days_pkey PRIMARY KEY (utc_date);
ALTER TABLE ONLY public.password_reset_codes
    ADD CONSTRAINT password_reset_codes_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reward_grants
    ADD CONSTRAINT reward_grants_pkey PRIMARY KEY (id, user_id);
ALTER TABLE ONLY public.reward_tokens
    ADD CONSTRAINT reward_tokens_pkey PRIMARY KEY (token);
ALTER TABLE ONLY public.schema_migrations
    ADD CONSTRAINT schema_migrations_pkey PRIMARY KEY (version);
ALTER TABLE ONLY public.store_purchases
    ADD CONSTRAINT store_purchases_pkey PRIMARY KEY (store, purchase_id);
ALTER TABLE ONLY public.sync_records
    ADD CONSTRAINT sync_records_pkey PRIMARY KEY (user_id, collection, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX allowance_ledgers_linked_account_id ON public.allowance_ledgers USING btree (linked_account_id) WHERE (linked_account_id IS NOT NULL);
CREATE INDEX allowance_reservations_user_id ON public.allowance_reservations USING btree (user_id);
CREATE INDEX article_imports_expires_at ON public.article_imports USING btree (expires_at);
CREATE INDEX reports_user_id ON public.reports USING btree (user_id, created_at);
CREATE INDEX reward_grants_user_id ON public.reward_grants USING btree (user_id);
CREATE INDEX reward_tokens_user_id ON public.reward_tokens USING btree (user_id);
CREATE INDEX store_purchases_next_check ON public.store_purchases USING btree (next_check_at) WHERE (next_check_at IS NOT NULL);
CREATE INDEX store_purchases_subscription ON public.store_purchases USING btree (store, subscription_id);
CREATE INDEX store_purchases_user ON public.store_purchases USING btree (user_id);
CREATE UNIQUE INDEX sync_records_sequence ON public.sync_records USING btree (user_id, sequence);
CREATE INDEX users_idle_guests ON public.users USING btree (last_seen_at) WHERE (kind = 'guest'::text);
CREATE INDEX users_purge_at ON public.users USING btree (purge_at) WHERE (purge_at IS NOT NULL);
ALTER TABLE ONLY public.ai_requests
    ADD CONSTRAINT ai_requests_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.allowance_ledgers
    ADD CONSTRAINT allowance_ledgers_linked_account_id_fkey FOREIGN KEY (linked_account_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.allowance_ledgers
    ADD CONSTRAINT allowance_ledgers_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.allowance_reservations
    ADD CONSTRAINT allowance_reservations_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.password_reset_codes
    ADD CONSTRAINT password_reset_codes_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reward_grants
    ADD CONSTRAINT reward_grants_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reward_tokens
    ADD CONSTRAINT reward_tokens_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.store_purchases
    ADD CONSTRAINT store_purchases_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.sync_records
    ADD CONSTRAINT sync_records_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
