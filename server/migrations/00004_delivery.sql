-- +goose Up
CREATE TABLE addresses (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    label      text NOT NULL,
    line1      text NOT NULL,
    line2      text NOT NULL,
    town       text NOT NULL,
    parish     text NOT NULL,
    directions text NOT NULL,
    lat        double precision,
    lng        double precision,
    CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX addresses_user ON addresses (user_id);

CREATE TABLE delivery_fees (
    parish  text PRIMARY KEY,
    -- Null where the company does not deliver.
    fee_jmd bigint CHECK (fee_jmd >= 0)
);

CREATE TABLE closure_dates (
    date   date PRIMARY KEY,
    reason text NOT NULL
);

CREATE TABLE delivery_requests (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    address_id      uuid REFERENCES addresses ON DELETE SET NULL,
    -- A copy made at booking, which later edits of the saved address leave intact.
    address         jsonb NOT NULL,
    slot_date       date NOT NULL,
    slot_window     text NOT NULL CHECK (slot_window IN ('am', 'pm')),
    fee_jmd         bigint NOT NULL,
    status          text NOT NULL CHECK (status IN (
        'requested', 'scheduled', 'out_for_delivery', 'delivered', 'failed', 'cancelled'
    )),
    recipient_name  text NOT NULL,
    reason          text NOT NULL,
    photo_file_name text NOT NULL,
    completed_at    timestamptz,
    returned_at     timestamptz,
    created_at      timestamptz NOT NULL,
    parish          text NOT NULL GENERATED ALWAYS AS (address ->> 'parish') STORED,
    needs_action    boolean NOT NULL GENERATED ALWAYS AS (
        completed_at IS NULL OR (status = 'failed' AND returned_at IS NULL)
    ) STORED,
    CHECK ((completed_at IS NULL) = (status IN ('requested', 'scheduled', 'out_for_delivery')))
);
CREATE INDEX delivery_requests_user ON delivery_requests (user_id, slot_date);
CREATE INDEX delivery_requests_address ON delivery_requests (address_id);
CREATE INDEX delivery_requests_board ON delivery_requests (slot_date, slot_window, parish, id)
    INCLUDE (status);
CREATE INDEX delivery_requests_needing_action ON delivery_requests (slot_date) WHERE needs_action;

CREATE TABLE delivery_items (
    delivery_request_id uuid REFERENCES delivery_requests ON DELETE CASCADE,
    package_id          uuid REFERENCES packages,
    -- False once the request is delivered, failed or cancelled.
    active              boolean NOT NULL,
    PRIMARY KEY (delivery_request_id, package_id)
);
CREATE INDEX delivery_items_package ON delivery_items (package_id);
CREATE UNIQUE INDEX delivery_items_active_package_key ON delivery_items (package_id) WHERE active;
