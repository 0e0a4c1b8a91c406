-- Up Migration

-- A row always counts towards the rate limits, but is a usable code only while it has a code_hash.
-- code_hash is set once the gateway accepts the SMS. Account deletion clears both columns.
ALTER TABLE sign_in_codes ALTER phone DROP NOT NULL, ALTER code_hash DROP NOT NULL;
