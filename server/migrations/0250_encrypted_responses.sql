-- Up Migration

-- response_body now holds ciphertext, so the plain responses are erased. Their keys
-- stay in use: a repeat gets a 422 instead of writing again.
UPDATE idempotency_keys SET response_body = NULL, response_ids = NULL, request_hash = '';
