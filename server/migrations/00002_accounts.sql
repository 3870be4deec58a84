-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Every number ever issued. A row outlives its user, so that no number is reused.
CREATE TABLE account_numbers (
    account_number text PRIMARY KEY CHECK (account_number ~ '^SJ[0-9]{6}$')
);

CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    role                  text NOT NULL CHECK (role IN ('customer', 'staff', 'admin')),
    email                 text NOT NULL CONSTRAINT users_email_key UNIQUE,
    password_hash         text NOT NULL,
    account_number        text UNIQUE REFERENCES account_numbers,
    full_name             text NOT NULL,
    phone                 text NOT NULL,
    account_type          text NOT NULL CHECK (account_type IN ('individual', 'business')),
    company_name          text NOT NULL,
    parish                text NOT NULL,
    default_branch_id     uuid REFERENCES branches,
    trn                   text NOT NULL,
    status_push_enabled   boolean NOT NULL,
    support_push_enabled  boolean NOT NULL,
    active                boolean NOT NULL,
    deletion_requested_at timestamptz,
    deletion_due_date     date,
    created_at            timestamptz NOT NULL,
    search_text           text GENERATED ALWAYS AS (
        account_number || ' ' || full_name || ' ' || company_name || ' ' || email || ' ' || phone
    ) STORED,
    CHECK ((role = 'customer') = (account_number IS NOT NULL AND default_branch_id IS NOT NULL)),
    CHECK ((deletion_requested_at IS NULL) = (deletion_due_date IS NULL))
);
CREATE INDEX users_search ON users USING gin (search_text gin_trgm_ops);
CREATE INDEX users_staff ON users (id) WHERE role <> 'customer';
CREATE INDEX users_deletion_requests ON users (deletion_requested_at, id)
    WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    push_token text,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE UNIQUE INDEX sessions_push_token_key ON sessions (push_token) WHERE push_token IS NOT NULL;

-- One row per user, so that daily_attempt_count survives a new code.
CREATE TABLE password_resets (
    user_id             uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- Empty once the code is used or revoked.
    code_hash           text NOT NULL,
    expires_at          timestamptz NOT NULL,
    code_attempt_count  integer NOT NULL,
    attempt_date        date,
    daily_attempt_count integer NOT NULL DEFAULT 0
);
