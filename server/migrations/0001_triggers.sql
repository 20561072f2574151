-- Enforces the roll-call state machine. Each transition lists the columns that it may change,
-- so a column added later is immutable by default.
CREATE FUNCTION enforce_roll_call_immutability() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  mutable_columns text[];
BEGIN
  IF OLD.status = 'draft' AND NEW.status IN ('draft', 'queued') THEN
    RETURN NULL;
  ELSIF OLD.status = 'queued' AND NEW.status = 'in_session' THEN
    mutable_columns := '{status, deadline_at, officer_id, officer_name, joined_at}';
  ELSIF OLD.status IN ('queued', 'in_session') AND NEW.status = 'cancelled' THEN
    mutable_columns := '{status, deadline_at, cancelled_at, cancel_reason, expires_at}';
  ELSIF OLD.status = 'in_session' AND NEW.status IN ('approved', 'rejected', 'redo') THEN
    mutable_columns := '{status, deadline_at, decided_at, alcohol_detected, verification_method, officer_comment, expires_at}';
    -- A departure time left at "Now" becomes the approval time.
    IF OLD.kind = 'departure' AND OLD.departed_at IS NULL AND NEW.status = 'approved' THEN
      mutable_columns := array_append(mutable_columns, 'departed_at');
    END IF;
  ELSIF OLD.status <> NEW.status THEN
    RAISE check_violation USING MESSAGE = format(
      'Invalid transition of rollCallId=%s from status=%s to status=%s', OLD.id, OLD.status, NEW.status);
  ELSIF OLD.status IN ('queued', 'in_session') THEN
    mutable_columns := '{driver_connected_at, officer_connected_at}';
  ELSE
    mutable_columns := '{manager_confirmed_at, manager_confirmed_by}';
  END IF;

  IF to_jsonb(NEW) - mutable_columns <> to_jsonb(OLD) - mutable_columns THEN
    RAISE check_violation USING MESSAGE = format(
      'Cannot update rollCallId=%s with status=%s: only columns %s are mutable', OLD.id, OLD.status, mutable_columns);
  END IF;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
-- AFTER, because generated columns are not yet computed in a BEFORE trigger.
CREATE TRIGGER roll_calls_immutability AFTER UPDATE ON roll_calls
  FOR EACH ROW EXECUTE FUNCTION enforce_roll_call_immutability();
--> statement-breakpoint
CREATE FUNCTION reject_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = format('Cannot update table=%s: it is append-only', TG_TABLE_NAME);
END;
$$;
--> statement-breakpoint
CREATE TRIGGER roll_call_confirmations_append_only BEFORE UPDATE ON roll_call_confirmations
  FOR EACH ROW EXECUTE FUNCTION reject_update();
--> statement-breakpoint
CREATE TRIGGER trip_corrections_append_only BEFORE UPDATE ON trip_corrections
  FOR EACH ROW EXECUTE FUNCTION reject_update();
--> statement-breakpoint
-- Lets every server process close the sockets of a session that any process revoked.
CREATE FUNCTION notify_auth_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('auth_session_revoked', OLD.id::text);
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER auth_sessions_revocation AFTER DELETE ON auth_sessions
  FOR EACH ROW EXECUTE FUNCTION notify_auth_session_revoked();
