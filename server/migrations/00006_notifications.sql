-- +goose Up
CREATE TABLE notifications (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind       text NOT NULL CHECK (kind IN ('status', 'support')),
    title      text NOT NULL,
    body       text NOT NULL,
    package_id uuid REFERENCES packages ON DELETE CASCADE,
    status     text NOT NULL,
    silent     boolean NOT NULL,
    read_at    timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_user ON notifications (user_id, id);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_package ON notifications (package_id);

-- The outbox: one row per notification and device, deleted once the push sender accepts it.
-- Foreign keys would slow a large batch; the dispatcher drops a row whose targets are gone.
CREATE TABLE pending_pushes (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    notification_id uuid NOT NULL,
    session_id      uuid NOT NULL,
    attempt_count   integer NOT NULL DEFAULT 0,
    due_at          timestamptz NOT NULL
);
CREATE INDEX pending_pushes_due ON pending_pushes (due_at, id);
