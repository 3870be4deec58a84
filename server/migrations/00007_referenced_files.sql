-- +goose Up
-- Every column that names a file in the upload directory. The orphan job deletes any file that
-- this view omits, and data deletion removes a customer's files by user_id.
CREATE VIEW referenced_files (file_name, user_id) AS
SELECT documents.file_name, packages.user_id
FROM documents JOIN packages ON packages.id = documents.package_id
UNION ALL
SELECT photo_file_name, user_id FROM packages WHERE photo_file_name <> ''
UNION ALL
SELECT photo_file_name, user_id FROM delivery_requests WHERE photo_file_name <> ''
UNION ALL
SELECT attachment_file_name, thread_id FROM messages WHERE attachment_file_name <> ''
UNION ALL
SELECT file_name, NULL::uuid FROM certificates;
