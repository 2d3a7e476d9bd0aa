DROP TABLE sync_records;
ALTER TABLE users DROP COLUMN sync_epoch, DROP COLUMN sync_sequence, DROP COLUMN file_bytes, DROP COLUMN record_bytes;
DROP TABLE password_reset_codes;
