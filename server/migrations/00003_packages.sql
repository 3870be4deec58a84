-- +goose Up
CREATE TABLE manifests (
    id                    uuid PRIMARY KEY,
    reference             text NOT NULL,
    origin                text NOT NULL CHECK (origin IN ('USA', 'CN')),
    mode                  text NOT NULL CHECK (mode IN ('air', 'sea')),
    departure_date        date NOT NULL,
    expected_arrival_date date NOT NULL CHECK (expected_arrival_date >= departure_date),
    created_at            timestamptz NOT NULL
);
CREATE UNIQUE INDEX manifests_reference_key ON manifests (upper(reference));

-- The fill factor leaves room for a status change to stay on its row's page.
CREATE TABLE packages (
    id                    uuid PRIMARY KEY,
    user_id               uuid REFERENCES users,
    account_number        text NOT NULL,
    tracking_number       text NOT NULL,
    courier               text NOT NULL,
    store                 text NOT NULL,
    description           text NOT NULL,
    note                  text NOT NULL,
    tags                  jsonb NOT NULL,
    pinned_order          integer,
    declared_value_usd    numeric CHECK (declared_value_usd > 0),
    origin                text NOT NULL CHECK (origin IN ('USA', 'CN')),
    mode                  text NOT NULL CHECK (mode IN ('air', 'sea')),
    weight_lb             numeric CHECK (weight_lb > 0),
    length_in             numeric,
    width_in              numeric,
    height_in             numeric,
    cubic_ft              numeric CHECK (cubic_ft > 0),
    main_status           text NOT NULL CHECK (main_status IN (
        'prealerted', 'received_warehouse', 'in_transit', 'arrived_jamaica', 'customs',
        'ready_for_pickup', 'out_for_delivery', 'delivered'
    )),
    status                text NOT NULL CHECK (status IN (main_status, 'on_hold', 'exception')),
    closed_at             timestamptz,
    invoice_status        text NOT NULL
        CHECK (invoice_status IN ('missing', 'submitted', 'approved', 'rejected')),
    invoice_reject_reason text NOT NULL,
    invoice_submitted_at  timestamptz,
    invoice_approved_at   timestamptz,
    matched_by_pre_alert  boolean NOT NULL,
    photo_file_name       text NOT NULL,
    recipient_name        text NOT NULL,
    -- Set on a box that may share its tracking number with another open one.
    additional_box_id     uuid,
    rate_mode             text NOT NULL,
    rate_card_id          uuid REFERENCES rate_cards,
    manifest_id           uuid REFERENCES manifests,
    -- Null until the package is ready: before that it follows its owner's default branch.
    branch_id             uuid REFERENCES branches,
    received_at           timestamptz,
    last_event_at         timestamptz NOT NULL,
    created_at            timestamptz NOT NULL,
    updated_at            timestamptz NOT NULL,
    status_group          text NOT NULL GENERATED ALWAYS AS (CASE
        WHEN closed_at IS NOT NULL THEN 'closed'
        WHEN status = 'delivered' THEN 'delivered'
        WHEN status IN ('ready_for_pickup', 'out_for_delivery') THEN 'ready'
        ELSE 'in_transit'
    END) STORED,
    needs_invoice         boolean NOT NULL GENERATED ALWAYS AS (
        status <> 'prealerted' AND closed_at IS NULL AND invoice_status IN ('missing', 'rejected')
    ) STORED,
    -- Couriers reuse tracking numbers, so only an open package is matched by its number.
    is_open               boolean NOT NULL GENERATED ALWAYS AS (
        main_status <> 'delivered' AND closed_at IS NULL
    ) STORED,
    CHECK ((status = 'prealerted') = (received_at IS NULL)),
    CONSTRAINT packages_invoice_hold CHECK (
        invoice_status = 'approved'
        OR main_status NOT IN ('ready_for_pickup', 'out_for_delivery', 'delivered')
    )
) WITH (fillfactor = 85);
CREATE UNIQUE INDEX packages_pre_alert_key ON packages (tracking_number, user_id)
    WHERE status = 'prealerted';
CREATE UNIQUE INDEX packages_receipt_key ON packages (tracking_number)
    WHERE is_open AND status <> 'prealerted' AND additional_box_id IS NULL;
CREATE UNIQUE INDEX packages_additional_box_key ON packages (additional_box_id)
    WHERE additional_box_id IS NOT NULL;
CREATE INDEX packages_tracking_number ON packages (tracking_number);
CREATE INDEX packages_user ON packages (user_id, id);
CREATE INDEX packages_user_status_group ON packages (user_id, status_group, id);
CREATE INDEX packages_user_last_event ON packages (user_id, last_event_at);
CREATE INDEX packages_pinned ON packages (user_id, pinned_order) WHERE pinned_order IS NOT NULL;
CREATE INDEX packages_status ON packages (status, id);
CREATE INDEX packages_received ON packages (received_at);
CREATE INDEX packages_manifest ON packages (manifest_id, id) WHERE manifest_id IS NOT NULL;
CREATE INDEX packages_manifest_in_transit ON packages (manifest_id)
    WHERE status_group = 'in_transit';
CREATE INDEX packages_unmatched ON packages (id) WHERE user_id IS NULL AND is_open;
CREATE INDEX packages_awaiting_review ON packages (invoice_submitted_at, id)
    WHERE invoice_status = 'submitted' AND closed_at IS NULL;
CREATE INDEX packages_waiting_for_manifest ON packages (origin, mode, id)
    WHERE status = 'received_warehouse' AND manifest_id IS NULL;
CREATE INDEX packages_invoice_status ON packages (invoice_status, id)
    WHERE invoice_status <> 'approved';
CREATE INDEX packages_tracking_number_search ON packages USING gin (tracking_number gin_trgm_ops);
-- Digits form only 1,000 trigrams, so a longer search also needs a more selective index.
CREATE FUNCTION list_six_grams(source text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(SELECT substr(source, start, 6) FROM generate_series(1, length(source) - 5) AS start);
CREATE INDEX packages_tracking_number_six_grams ON packages
    USING gin (list_six_grams(tracking_number));
CREATE INDEX packages_text_search ON packages
    USING gin ((description || ' ' || store) gin_trgm_ops);

CREATE TABLE status_events (
    id          uuid PRIMARY KEY,
    package_id  uuid NOT NULL REFERENCES packages ON DELETE CASCADE,
    status      text NOT NULL,
    note        text NOT NULL,
    location    text NOT NULL,
    by_staff_id uuid REFERENCES users,
    at          timestamptz NOT NULL
);
CREATE INDEX status_events_package ON status_events (package_id);
-- Deleting a user checks this foreign key.
CREATE INDEX status_events_staff ON status_events (by_staff_id);

CREATE TABLE documents (
    id          uuid PRIMARY KEY,
    package_id  uuid NOT NULL REFERENCES packages ON DELETE CASCADE,
    kind        text NOT NULL CHECK (kind IN ('invoice', 'commercial')),
    name        text NOT NULL,
    file_name   text NOT NULL,
    mime_type   text NOT NULL,
    size_bytes  bigint NOT NULL,
    uploaded_at timestamptz NOT NULL
);
CREATE INDEX documents_package ON documents (package_id);
CREATE UNIQUE INDEX documents_invoice_key ON documents (package_id) WHERE kind = 'invoice';

CREATE TABLE corrections (
    id          uuid PRIMARY KEY,
    package_id  uuid NOT NULL REFERENCES packages ON DELETE CASCADE,
    field       text NOT NULL,
    old_value   text NOT NULL,
    new_value   text NOT NULL,
    by_staff_id uuid NOT NULL REFERENCES users,
    at          timestamptz NOT NULL
);
CREATE INDEX corrections_package ON corrections (package_id);
