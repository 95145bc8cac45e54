-- Functions of the writes that run as one statement.

-- Returns false if a committed request has used the key. A concurrent duplicate waits here.
create function claim_idempotency_key(workspace_id uuid, member_id uuid, key text) returns boolean
language plpgsql as $$
begin
  insert into idempotency_keys values (workspace_id, member_id, key) on conflict do nothing;
  return found;
end $$;

-- Rolls the calling statement back unless is_met is true.
create function assert_precondition(is_met boolean) returns void language plpgsql as $$
begin
  if is_met is not true then
    raise object_not_in_prerequisite_state using message = 'optimistic write precondition failed';
  end if;
end $$;
