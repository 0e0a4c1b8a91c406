-- Up Migration

-- Identifiers only, so that deleting a courier's account leaves nothing to erase here.
CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reviewer_id uuid REFERENCES reviewers, -- null for a command run on the server
  action text NOT NULL,
  subject_type text NOT NULL,
  subject_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX audit_entries_history ON audit_entries (created_at, id);
CREATE INDEX audit_entries_reviewer ON audit_entries (reviewer_id, created_at, id);
CREATE INDEX audit_entries_action ON audit_entries (action, created_at, id);
CREATE INDEX audit_entries_subject_type ON audit_entries (subject_type, created_at, id);
CREATE INDEX audit_entries_subject ON audit_entries (subject_id, created_at, id);

CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
