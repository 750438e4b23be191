-- Finds a member by the start of an address.
create index member_email_prefix_idx on member (email collate "C")
  where deletion_requested_at is null;

-- The idempotency keys of the staff's actions on members' accounts. A key identifies nobody.
create table member_action_key (
  idempotency_key uuid primary key
);
