-- +goose Up
CREATE TABLE support_threads (
    user_id                uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    last_message_at        timestamptz NOT NULL,
    last_message_text      text NOT NULL,
    last_message_from_role text NOT NULL,
    unread_by_staff        integer NOT NULL,
    unread_by_user         integer NOT NULL,
    unread_by_staff_since  timestamptz
);
CREATE INDEX support_threads_inbox
    ON support_threads ((unread_by_staff > 0), last_message_at, user_id)
    INCLUDE (unread_by_staff, unread_by_staff_since);

CREATE TABLE messages (
    id                   uuid PRIMARY KEY,
    client_id            uuid NOT NULL,
    thread_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    from_role            text NOT NULL CHECK (from_role IN ('customer', 'staff')),
    sender_name          text NOT NULL,
    text                 text NOT NULL,
    package_id           uuid REFERENCES packages ON DELETE SET NULL,
    package_label        text NOT NULL,
    attachment_name      text NOT NULL,
    attachment_file_name text NOT NULL,
    attachment_mime_type text NOT NULL,
    at                   timestamptz NOT NULL,
    UNIQUE (thread_id, client_id)
);
CREATE INDEX messages_thread ON messages (thread_id, id);
CREATE INDEX messages_package ON messages (package_id) WHERE package_id IS NOT NULL;
