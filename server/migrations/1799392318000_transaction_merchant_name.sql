-- Up Migration

-- Copied from the earning's delivery: a page of the ledger would otherwise read one random index page
-- of deliveries for each row.
ALTER TABLE transactions ADD COLUMN merchant_name text;

ALTER TABLE transactions DISABLE TRIGGER transactions_append_only;
UPDATE transactions SET merchant_name = deliveries.merchant_name
FROM deliveries WHERE deliveries.id = delivery_id;
ALTER TABLE transactions ENABLE TRIGGER transactions_append_only;
