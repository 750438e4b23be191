-- At most one row. Without it, the game is closed.
create table game_settings (
  is_singleton boolean primary key default true check (is_singleton),
  is_enabled boolean not null,
  win_one_in integer not null check (win_one_in > 0),
  voucher_value_cents integer not null check (voucher_value_cents > 0),
  voucher_validity_days integer not null check (voucher_validity_days > 0),
  daily_budget_cents integer not null,
  check (daily_budget_cents >= voucher_value_cents)
);

-- The value of the vouchers won on a day. Only a winning play locks the row.
create table game_day (
  played_on date primary key,
  spent_cents integer not null
);

create table game_session (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references member on delete cascade,
  participant_id uuid not null,
  -- The date of started_at in the chain's time zone.
  played_on date not null,
  play_number integer not null check (play_number between 1 and 3),
  idempotency_key text,
  started_at timestamptz not null,
  -- The fruit in each crate.
  crates text[] not null,
  -- Null for a losing play.
  reward_id uuid unique references reward on delete cascade,
  unique (participant_id, played_on, play_number),
  unique (member_id, idempotency_key)
);
