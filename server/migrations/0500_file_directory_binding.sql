-- Up Migration

-- One row, whose id is also stored in FILE_DIRECTORY. The server does not start when the two differ.
CREATE TABLE file_directory_binding (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- False until the first start has written the id to the directory.
  is_bound boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX file_directory_binding_one_row ON file_directory_binding ((true));

INSERT INTO file_directory_binding DEFAULT VALUES;
