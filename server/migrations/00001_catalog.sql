-- +goose Up
CREATE TABLE branches (
    id            uuid PRIMARY KEY,
    name          text NOT NULL,
    parish        text NOT NULL,
    hours         text NOT NULL,
    contact_label text NOT NULL,
    active        boolean NOT NULL
);

CREATE TABLE warehouse_addresses (
    id     text PRIMARY KEY,
    origin text NOT NULL,
    mode   text NOT NULL,
    lines  jsonb NOT NULL DEFAULT '[]',
    labels jsonb NOT NULL DEFAULT '[]',
    notes  text NOT NULL DEFAULT ''
);
INSERT INTO warehouse_addresses (id, origin, mode)
VALUES ('usa-air', 'USA', 'air'), ('usa-sea', 'USA', 'sea'), ('china', 'CN', 'air');

CREATE TABLE certificates (
    singleton   boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    id          uuid NOT NULL,
    file_name   text NOT NULL,
    size_bytes  bigint NOT NULL,
    valid_until date NOT NULL,
    uploaded_at timestamptz NOT NULL
);

CREATE TABLE rate_cards (
    id                  uuid PRIMARY KEY,
    mode                text NOT NULL CHECK (mode IN ('air_usa', 'sea_usa', 'china')),
    basis               text NOT NULL CHECK (basis IN ('per_lb', 'per_cuft')),
    first_unit_jmd      numeric NOT NULL CHECK (first_unit_jmd >= 0),
    additional_unit_jmd numeric NOT NULL CHECK (additional_unit_jmd >= 0),
    min_charge_jmd      numeric NOT NULL CHECK (min_charge_jmd >= 0),
    handling_jmd        numeric NOT NULL CHECK (handling_jmd >= 0),
    duty_rate_pct       numeric NOT NULL CHECK (duty_rate_pct >= 0),
    usd_to_jmd          numeric NOT NULL CHECK (usd_to_jmd > 0),
    duty_free_limit_usd numeric NOT NULL CHECK (duty_free_limit_usd >= 0),
    effective_from      date NOT NULL,
    UNIQUE (mode, effective_from)
);
