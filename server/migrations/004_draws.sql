create type draw_kind as enum ('weekly', 'basket');
create type draw_entry_source as enum ('manual', 'quiz');
create type draw_candidate_status as enum (
  'reserve', 'skipped', 'offered', 'claimed', 'lapsed', 'forfeited'
);

create table draw (
  id uuid primary key default gen_random_uuid(),
  kind draw_kind not null,
  prize text not null,
  description text not null,
  image_key text,
  opens_at timestamptz not null,
  closes_at timestamptz not null,
  winner_count integer not null check (winner_count > 0),
  minimum_age integer not null,
  promoter text not null,
  slot_count integer check (slot_count > 0),
  value_limit_cents integer check (value_limit_cents > 0),
  house_basket jsonb,
  -- Secret until drawn_at is set.
  seed text not null,
  drawn_at timestamptz,
  -- The last ticket code for which the result mail has been queued.
  result_mail_cursor text not null default '',
  updated_at timestamptz not null,
  check (opens_at < closes_at),
  check (drawn_at >= closes_at),
  check (
    num_nonnulls(slot_count, value_limit_cents, house_basket)
      = case kind when 'basket' then 3 else 0 end
  )
);
create index on draw (closes_at, id);

-- SQL never calls now(), so updated_at carries the server's clock to this trigger.
create function refuse_changed_draw_terms() returns trigger language plpgsql as $$
declare
  mutable_columns constant text[] := '{drawn_at, result_mail_cursor, updated_at}';
begin
  if to_jsonb(new) - mutable_columns <> to_jsonb(old) - mutable_columns and (
    greatest(old.updated_at, new.updated_at) >= old.opens_at
    or exists (select from draw_entry where draw_id = old.id)
  ) then
    raise check_violation using
      constraint = 'draw_terms_frozen',
      message = format('Draw %s has opened, so its terms cannot change', old.id);
  end if;
  return new;
end
$$;

create trigger draw_terms_frozen before update on draw
  for each row execute function refuse_changed_draw_terms();

-- An entry outlives its member, so that the published record still verifies.
create table draw_entry (
  id uuid primary key default gen_random_uuid(),
  draw_id uuid not null references draw,
  -- The record lists ticket codes in byte order.
  ticket_code text collate "C" not null,
  member_id uuid references member on delete set null,
  participant_id uuid,
  source draw_entry_source not null,
  -- Null for the house basket, and in a weekly draw.
  basket jsonb,
  created_at timestamptz not null,
  unique (draw_id, ticket_code),
  unique (participant_id, draw_id),
  check (member_id is null or participant_id is not null)
);
create index on draw_entry (member_id, draw_id);

-- participant_id enforces one entry per person until the draw, which then clears it.
create function anonymize_draw_entry() returns trigger language plpgsql as $$
begin
  new.basket := null;
  if exists (select from draw where id = new.draw_id and drawn_at is not null) then
    new.participant_id := null;
  end if;
  return new;
end
$$;

create trigger draw_entry_anonymized before update of member_id on draw_entry
  for each row when (new.member_id is null) execute function anonymize_draw_entry();

-- A draw's entry count is the sum of its shards, so concurrent entries rarely wait for one row.
create table draw_entry_counter (
  draw_id uuid not null references draw,
  shard integer not null,
  entry_count integer not null,
  primary key (draw_id, shard)
) with (fillfactor = 50);

create function count_draw_entries() returns trigger language plpgsql as $$
begin
  insert into draw_entry_counter as counter (draw_id, shard, entry_count)
  select draw_id, pg_backend_pid() % 16, count(*) from inserted_entry group by draw_id
  on conflict (draw_id, shard)
    do update set entry_count = counter.entry_count + excluded.entry_count;
  return null;
end
$$;

create trigger draw_entry_counted after insert on draw_entry
  referencing new table as inserted_entry
  for each statement execute function count_draw_entries();

-- The winners and reserves of a draw, ranked from 1.
create table draw_candidate (
  id uuid primary key default gen_random_uuid(),
  draw_id uuid not null,
  ticket_code text collate "C" not null,
  rank integer not null,
  status draw_candidate_status not null default 'reserve',
  claim_by timestamptz,
  claimed_at timestamptz,
  store_id uuid references store,
  reward_id uuid unique references reward on delete set null,
  foreign key (draw_id, ticket_code) references draw_entry (draw_id, ticket_code),
  unique (draw_id, ticket_code),
  unique (draw_id, rank),
  check ((claim_by is null) = (status in ('reserve', 'skipped')))
);
create index on draw_candidate (draw_id) where status = 'offered';
