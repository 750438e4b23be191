create type staff_role as enum ('editor', 'admin');

create table staff (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  role staff_role not null
);

create table staff_session (
  token_hash bytea primary key,
  staff_id uuid not null references staff on delete cascade,
  expires_at timestamptz not null
);

-- Append-only.
create table staff_change (
  id bigint primary key generated always as identity,
  -- Copied, so that the entry outlives its author's access.
  staff_email text not null,
  resource text not null,
  record_id uuid,
  summary text not null,
  changed_fields text[] not null,
  created_at timestamptz not null
);

-- The part of an entry that identifies a member, which is purged with the member.
create table staff_change_member (
  change_id bigint primary key references staff_change on delete cascade,
  member_id uuid not null references member on delete cascade,
  reason text
);
create index on staff_change_member (member_id);

-- The last characters of the key, by which staff tell a store's keys apart.
alter table till_key add key_suffix text not null;

-- For the front page's figures and the latest receipts of tips coverage.
create index on member (created_at);
create index on receipt (purchased_at);
create index on reward (used_at) where used_at is not null;
